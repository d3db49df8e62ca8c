import type { ReactNode } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg from "react-native-svg";
import { layout } from "../basics/layout";

export interface PlotSize {
  width: number;
  height: number;
}

interface Props extends PlotSize {
  /** The chart's figures as text, for screen readers. */
  description: string;
  onTouch: (x: number, y: number) => void;
  children: ReactNode;
}

/** Victory draws inside this. The whole of it is one target, since a bar can be thinner than a finger. */
export function Plot({ width, height, description, onTouch, children }: Props): ReactNode {
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch(nativeEvent.locationX, nativeEvent.locationY);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onStartShouldSetResponder={() => true}
      onResponderRelease={touch}
      style={{ width, height }}
    >
      <View aria-hidden style={layout.untouchable}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </View>
    </View>
  );
}
