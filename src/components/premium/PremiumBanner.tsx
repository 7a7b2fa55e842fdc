import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

import { premiumMessages } from './messages';

/** Two lines of this size still fit the slot. */
const MAX_TEXT_SCALE = 1.25;

export function PremiumBanner(): ReactNode {
  const styles = useStyles();
  const t = useTexts(premiumMessages).banner;
  return (
    <Touchable feedback="dim" onPress={() => router.navigate('/premium')} style={styles.banner}>
      <AppText variant="caption" tone="textSecond" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t.label}
      </AppText>
      <AppText variant="label" tone="blue" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
        {t.text}
      </AppText>
      <Icon icon={ChevronRight} tone="blue" size={size.smallIcon} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.chip,
  },
  text: { flex: 1 },
}));
