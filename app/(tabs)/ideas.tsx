import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/components/basics/Button";
import { Chip, ChipStrip } from "@/components/basics/Chip";
import { EmptyState } from "@/components/basics/EmptyState";
import { Header } from "@/components/basics/Header";
import { HeaderButton } from "@/components/basics/HeaderButton";
import { ListPage } from "@/components/basics/ListPage";
import { SearchBox } from "@/components/forms/SearchBox";
import { IdeaCard } from "@/components/ideas/IdeaCard";
import { IdeaQuickAdd } from "@/components/ideas/IdeaQuickAdd";
import { ProjectChip } from "@/components/projects/ProjectChip";
import { useProjectFilter } from "@/hooks/useProjectFilter";
import { useWorkspace } from "@/hooks/useStore";
import { LABELS } from "@/lib/labels";
import { type Idea, IDEA_STATUSES, type IdeaStatus } from "@/lib/records";
import { filterIdeas } from "@/lib/views/search";

const renderIdea = (idea: Idea): ReactElement => <IdeaCard idea={idea} />;

export default function IdeasScreen(): ReactNode {
  const ideas = useWorkspace().ideas.all();
  const project = useProjectFilter();
  const [status, setStatus] = useState<IdeaStatus | null>(null);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const shown = filterIdeas(ideas, { query: query ?? "", projectId: project.value, status });

  // A new idea takes the filter's project, so only these two could hide it.
  function widen(): void {
    setQuery(null);
    setStatus(null);
  }

  const searchButton =
    query === null ? (
      <HeaderButton icon="search" label="Search" onPress={() => setQuery("")} />
    ) : (
      <HeaderButton icon="close" label="Close the field" onPress={() => setQuery(null)} />
    );

  return (
    <ListPage items={shown} renderItem={renderIdea}>
      <Header title="Ideas" subtitle={`${ideas.length} in your notebook`} actions={searchButton} />
      {query !== null && <SearchBox autoFocus value={query} onChangeText={setQuery} />}
      <IdeaQuickAdd projectId={project.value} onAdded={widen} />
      <ChipStrip>
        <ProjectChip {...project} />
        {IDEA_STATUSES.map((name) => (
          <Chip
            key={name}
            label={LABELS[name]}
            selected={name === status}
            onPress={() => setStatus(name === status ? null : name)}
          />
        ))}
      </ChipStrip>
      {ideas.length === 0 && (
        <EmptyState
          icon="bulb"
          title="No ideas yet"
          message="Jot one down above, and turn it into a project or a task when it is ready."
        />
      )}
      {ideas.length > 0 && shown.length === 0 && (
        <EmptyState icon="search" title="No matching ideas" message="Try other words, or fewer filters.">
          <Button
            look="outlined"
            label="Clear filters"
            onPress={() => {
              widen();
              project.onChange(null);
            }}
          />
        </EmptyState>
      )}
    </ListPage>
  );
}
