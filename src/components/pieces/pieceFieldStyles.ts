import { StyleSheet } from 'react-native';

/** How the mark, the length and the quantity share one line. */
export const pieceFieldStyles = StyleSheet.create({
  mark: { flex: 4.5 },
  length: { flex: 8 },
  quantity: { flex: 3.5 },
});
