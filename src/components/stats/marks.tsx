import type { ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";
import { Bar, Curve, Point, Slice } from "victory-native";

interface Props extends Pick<PathProps, "d" | "transform"> {
  style?: Pick<PathProps, "fill" | "stroke" | "strokeWidth">;
}

/** Victory's own path adds accessibility props that a browser rejects. The plot around it carries the description. */
function PlainPath({ d, transform, style }: Props): ReactNode {
  return (
    <Path
      d={d}
      transform={transform}
      fill={style?.fill}
      stroke={style?.stroke}
      strokeWidth={style?.strokeWidth}
    />
  );
}

export const MARKS = {
  bar: <Bar pathComponent={<PlainPath />} />,
  curve: <Curve pathComponent={<PlainPath />} />,
  point: <Point pathComponent={<PlainPath />} />,
  slice: <Slice pathComponent={<PlainPath />} />,
};
