import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A long list or grid that draws only what is near the screen. */
export interface VirtualGridProps<T> {
  data: readonly T[];
  columns: number;
  /** Keep it stable with `useCallback`: when it changes, every cell is drawn again. */
  renderCell: (entry: T) => ReactElement;
  /** Such an entry has a row to itself. Keep it stable too. */
  isHeading?: (entry: T) => boolean;
  /** Loads what a cell needs, shortly before a browser draws it. Keep it stable too. */
  prepare?: (entry: T) => void;
  /** Scrolls with the cells. */
  header?: ReactElement;
  empty?: ReactElement;
  /** When it changes, the grid goes back to its top. */
  viewKey?: string;
  contentStyle?: StyleProp<ViewStyle>;
}
