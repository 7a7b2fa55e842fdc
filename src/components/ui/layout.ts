import { themedStyles } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

export const useLayout = themedStyles(({ gutter }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The centred column that all content keeps to. */
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center', paddingHorizontal: gutter },
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** The ends of something that scrolls. */
  scrollEnds: { paddingTop: space.md, paddingBottom: space.md },
}));
