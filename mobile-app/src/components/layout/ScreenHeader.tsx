import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from './Flex';
import { HeaderBackground } from './HeaderBackground';

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Shows a back button and the smaller title of a pushed screen. */
  onBack?: () => void;
  trailing?: ReactNode;
  isDanger?: boolean;
  /** Shown under the title row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
  isDanger,
  children,
}: ScreenHeaderProps) {
  return (
    <HeaderBackground isDanger={isDanger}>
      <Row gap="md">
        {onBack && (
          <IconButton variant="header" icon="chevron-back" label="Back" onPress={onBack} />
        )}
        <Column grow gap="none">
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'largeTitle'}
            color="onSolid"
            numberOfLines={1}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="onSolid" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {children}
    </HeaderBackground>
  );
}
