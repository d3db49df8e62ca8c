import { useGo } from "@/hooks/useGo";
import { useActions } from "@/hooks/useStore";
import type { Project } from "@/lib/records";
import { isOngoing, statusAfterUnarchiving } from "@/lib/rules/projects";
import type { MenuItem } from "../dialogs/ActionMenu";

export function useProjectMenu(beforeDelete?: () => void): (project: Project) => MenuItem[] {
  const go = useGo();
  const { updateProject, confirmProjectDelete, deleteRecord, showToast } = useActions();

  async function remove(id: string): Promise<void> {
    if (!(await confirmProjectDelete(id))) return;
    beforeDelete?.();
    deleteRecord("projects", id);
  }

  async function archive({ id, status }: Project): Promise<void> {
    if (!(await updateProject(id, { status: "archived" }))) return;
    showToast("Project archived", {
      action: { label: "Undo", run: () => void updateProject(id, { status }) },
    });
  }

  return (project) => [
    { label: "Edit project", icon: "pencil", run: () => go.to("ProjectEditor", { id: project.id }) },
    ...(isOngoing(project)
      ? [
          {
            label: "Mark as completed",
            icon: "checkmark-done",
            run: () => updateProject(project.id, { status: "completed" }),
          } as const,
        ]
      : []),
    project.status === "archived"
      ? {
          label: "Unarchive",
          icon: "archive",
          run: () => updateProject(project.id, { status: statusAfterUnarchiving(project) }),
        }
      : { label: "Archive", icon: "archive", run: () => archive(project) },
    { label: "Delete project", icon: "trash", tone: "danger", run: () => remove(project.id) },
  ];
}
