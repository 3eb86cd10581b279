import { Notice } from '@/components/feedback/Notice';

/** Empty hazards read "Not reported": nobody has said that there are none. */
export function HazardsNotice({ hazards }: { hazards: string }) {
  return hazards ? (
    <Notice tone="warning" message={`Hazards: ${hazards}`} />
  ) : (
    <Notice tone="neutral" icon="help-circle" message="Hazards: Not reported" />
  );
}
