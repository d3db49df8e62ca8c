import { type ReactNode, useState } from "react";
import { Card } from "./Card";
import { TextButton } from "./TextButton";

interface Props<Item> {
  items: readonly Item[];
  firstPage: number;
  children: (shown: Item[]) => ReactNode;
}

const LATER_PAGE = 50;

/** A card on a scrolling page that opens as fast with a thousand rows as with ten. */
export function PagedCard<Item>({ items, firstPage, children }: Props<Item>): ReactNode {
  const [limit, setLimit] = useState(firstPage);
  const more = Math.min(items.length - limit, LATER_PAGE);
  return (
    <Card>
      {children(items.slice(0, limit))}
      {more > 0 && <TextButton label={`Show ${more} more`} onPress={() => setLimit(limit + LATER_PAGE)} />}
    </Card>
  );
}
