import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';

interface GridProps {
  columns: number;
  /** Lets a last row that is not full take the whole width. */
  stretch?: boolean;
  className?: string;
  children: ReactNode;
}

/** A column has some room to spare, so slightly larger text costs none. */
const SLACK = 0.4;

/** Equal columns, and fewer of them when the phone's text is large. */
export function Grid({ columns, stretch, className = '', children }: GridProps): ReactElement {
  const fontScale = useFontScale();
  const fitting = Math.max(1, Math.floor(columns / Math.max(1, fontScale) + SLACK));
  // Shares that add up to exactly 100% can round past it on a phone, and wrap the last column.
  const width = `${99.99 / fitting}%` as const;
  return (
    <View className={`-m-1 flex-row flex-wrap ${className}`}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="p-1" style={{ width, flexGrow: stretch ? 1 : 0 }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
