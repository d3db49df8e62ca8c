import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { Card, type CardEdges } from "@/components/basics/Card";
import { EmptyState } from "@/components/basics/EmptyState";
import { Header } from "@/components/basics/Header";
import { BackButton } from "@/components/basics/HeaderButton";
import { ListPage } from "@/components/basics/ListPage";
import { SectionHeading } from "@/components/basics/Section";
import { SearchBox } from "@/components/forms/SearchBox";
import { IdeaCard } from "@/components/ideas/IdeaCard";
import { ProjectRow } from "@/components/projects/ProjectRow";
import { TaskRow } from "@/components/tasks/TaskRow";
import { useWorkspace } from "@/hooks/useStore";
import type { ScreenProps } from "@/lib/routes";
import { quote } from "@/lib/text";
import { prepareSearch, search } from "@/lib/views/search";
import { type SearchItem, searchItems } from "@/lib/views/search-items";

const GROUP_ICONS = { Projects: "folder", Tasks: "checkmark-circle", Ideas: "bulb" } as const;

/** Once the screen is up, and while the keyboard is still rising. */
const PREPARE_AFTER_MS = 100;

function renderItem(item: SearchItem, edges: CardEdges): ReactElement {
  if (item.kind === "heading")
    return <SectionHeading icon={GROUP_ICONS[item.id]} title={`${item.id} · ${item.count}`} />;
  if (item.kind === "idea") return <IdeaCard idea={item.idea} />;
  return (
    <Card {...edges}>
      {item.kind === "task" ? (
        <TaskRow task={item.task} within="search" />
      ) : (
        <ProjectRow project={item.project} />
      )}
    </Card>
  );
}

export default function SearchScreen({ route }: ScreenProps<"Search">): ReactNode {
  const workspace = useWorkspace();
  const [query, setQuery] = useState(route.params?.query ?? "");
  const items = useMemo(() => searchItems(search(workspace, query)), [workspace, query]);
  useEffect(() => {
    const timer = setTimeout(() => void prepareSearch(workspace), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [workspace]);
  const isBlank = query.trim() === "";

  return (
    <ListPage items={items} renderItem={renderItem}>
      <Header title="Search" leading={<BackButton />} />
      <SearchBox autoFocus={!route.params?.query} value={query} onChangeText={setQuery} />
      {isBlank && (
        <EmptyState
          icon="search"
          title="Find anything"
          message="Look through projects, tasks, notes, tags, checklists and ideas."
        />
      )}
      {!isBlank && items.length === 0 && (
        <EmptyState
          icon="search"
          title="No matches"
          message={`Nothing holds ${quote(query.trim())}. Try fewer letters.`}
        />
      )}
    </ListPage>
  );
}
