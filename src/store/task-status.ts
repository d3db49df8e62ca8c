import { subtasksOf } from "@/lib/data/queries";
import type { Task, TaskStatus } from "@/lib/records";
import { changeStatus, isOpen, isTopLevel } from "@/lib/rules/tasks";
import { plural, quote } from "@/lib/text";
import { projectProgress } from "@/lib/views/progress";
import type { Core } from "./core";
import { ask, showToast } from "./feedback";
import { stopTimer } from "./timer";

function commitStatuses(core: Core, tasks: readonly Task[], statusOf: (task: Task) => TaskStatus): void {
  const [{ all }, now] = [core.get(), Date.now()];
  core.commit(tasks.flatMap((task) => changeStatus(all, task.id, statusOf(task), now)));
}

async function chooseWhatToComplete(core: Core, task: Task): Promise<Task[] | null> {
  const open = subtasksOf(core.get().visible, task.id).filter(isOpen);
  if (open.length === 0) return [task];
  const choice = await ask(core, {
    title: "Complete its subtasks too?",
    message: `${quote(task.title)} has ${plural(open.length, "open subtask")}.`,
    choices: ["Only this task", "Complete all"],
  });
  return choice && (choice === "Complete all" ? [...open, task] : [task]);
}

async function offerToCompleteParent(core: Core, task: Task): Promise<void> {
  const { visible } = core.get();
  const parent = visible.tasks.get(task.parentTaskId);
  if (!parent || !isOpen(parent) || subtasksOf(visible, parent.id).some(isOpen)) return;
  const choice = await ask(core, {
    title: "Complete the parent task?",
    message: `Every subtask of ${quote(parent.title)} is done.`,
    choices: ["Complete"],
    dismissLabel: "Not yet",
  });
  if (choice) await setTaskStatus(core, parent.id, "done");
}

function acknowledge({ get, set, services }: Core, task: Task): void {
  const { done, total } = projectProgress(get().visible, task.projectId);
  if (!isTopLevel(task) || done < total) return services.haptics.tick();
  services.haptics.celebrate();
  set({ isCelebrating: true });
}

export function endCelebration({ set }: Core): void {
  set({ isCelebrating: false });
}

/** `offerReopen` is for lists that a task leaves once it is done. */
export async function setTaskStatus(
  core: Core,
  id: string,
  status: TaskStatus,
  offerReopen = false,
): Promise<void> {
  const task = core.get().visible.tasks.get(id);
  if (!task || task.status === status) return;
  if (status !== "done") return commitStatuses(core, [task], () => status);

  const tasks = await chooseWhatToComplete(core, task);
  if (!tasks || !(await stopTimer(core, (entry) => tasks.some((chosen) => chosen.id === entry.taskId))))
    return;
  commitStatuses(core, tasks, () => "done");
  acknowledge(core, task);
  const reopen = (): void => commitStatuses(core, tasks, (before) => before.status);
  if (offerReopen) showToast(core, "Task completed", { action: { label: "Reopen", run: reopen } });
  await offerToCompleteParent(core, task);
}
