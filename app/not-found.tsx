import type { ReactNode } from "react";
import { NotFound } from "@/components/shell/NotFound";

export default function NotFoundScreen(): ReactNode {
  return <NotFound what="page" />;
}
