import { StyleSheet } from 'react-native';

/** How the mark, the length and the quantity share one line. */
export const pieceFieldStyles = StyleSheet.create({
  mark: { flex: 5.3 },
  length: { flex: 7.7 },
  quantity: { flex: 3.5 },
});
