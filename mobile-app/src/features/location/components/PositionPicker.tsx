import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useBackButton } from '@/hooks/useBackButton';
import type { Pin } from '@/store/draftStore';
import { PinPicker } from './PinPicker';

interface PositionPickerProps {
  title: string;
  initialPin: Pin | null;
  onConfirm: (pin: Pin) => void;
  onBack: () => void;
  children?: ReactNode;
}

/** A `PinPicker` that a form shows in its own place. Going back leaves the form's position unchanged. */
export function PositionPicker({
  title,
  initialPin,
  onConfirm,
  onBack,
  children,
}: PositionPickerProps) {
  const [pin, setPin] = useState(initialPin);
  useBackButton(onBack);
  return (
    <PinPicker
      header={<ScreenHeader title={title} onBack={onBack} />}
      pin={pin}
      onPinChange={setPin}
      confirmLabel="Use this position"
      onConfirm={onConfirm}
    >
      {children}
    </PinPicker>
  );
}
