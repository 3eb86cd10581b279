import type { ReactNode } from 'react';
import { Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { TextButton } from '@/components/ui/TextButton';

interface TitledCardProps {
  icon: IconName;
  title: string;
  onEdit?: () => void;
  children: ReactNode;
}

export function TitledCard({ icon, title, onEdit, children }: TitledCardProps) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} size="small" />
        <AppText grow role="heading" variant="cardTitle">
          {title}
        </AppText>
        {onEdit && <TextButton label="Edit" accessibleLabel={`Edit ${title}`} onPress={onEdit} />}
      </Row>
      {children}
    </Card>
  );
}
