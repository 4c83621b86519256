import { StyleSheet } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 12, padding: GUTTER },
  column: { gap: 12 },
  /** Its children take `grow`, and wrap when their text does not fit. */
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
  roundButtonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    gap: 4,
  },
});
