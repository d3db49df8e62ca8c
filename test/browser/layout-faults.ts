/** Runs in the page, and doubles all text but the tab labels, which don't grow on a phone either. */
export function doubleTextSize() {
  const fresh = [...document.querySelectorAll("[dir=auto], input, textarea")].filter(
    (node) =>
      !node.dataset.doubled &&
      !node.closest("[role=tablist]") &&
      /Inter|SpaceMono/.test(getComputedStyle(node).fontFamily),
  );
  const sizes = fresh.map((node) =>
    ["fontSize", "lineHeight"].map((name) => [name, parseFloat(getComputedStyle(node)[name])]),
  );
  fresh.forEach((node, index) => {
    node.dataset.doubled = "yes";
    for (const [name, size] of sizes[index]) if (size) node.style[name] = `${size * 2}px`;
  });
}

/** Runs in the page, and lists targets that are too small and text that spills or overlaps. */
export function findLayoutFaults() {
  const top = document.querySelector("[role=dialog]") ?? document.body;
  // The calendar is a library's, and keeps the months on either side out of view.
  if (top.querySelector("[data-testid^=react-native-paper-dates]")) return [];
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter((node) => node.checkVisibility({ visibilityProperty: true }));
  const nameOf = (node) => (node.ariaLabel ?? node.textContent).slice(0, 30);
  const scrollerOf = (node) =>
    node && !/auto/.test(getComputedStyle(node).overflow) && node.role !== "alert"
      ? scrollerOf(node.parentElement)
      : node;
  const faults = [];

  for (const target of shown("[role=button], [role=checkbox], [role=tab], input, textarea")) {
    if (Math.min(target.offsetWidth, target.offsetHeight) < 44)
      faults.push(`small target: ${nameOf(target)}`);
  }

  const texts = shown("[dir=auto]:not(input, textarea)")
    .filter((node) => node.textContent && !node.parentElement.closest("[data-testid=swipe-sign]"))
    .map((node) => ({ node, box: node.getBoundingClientRect(), scroller: scrollerOf(node.parentElement) }));
  texts.forEach(({ node, box, scroller }, index) => {
    const scrollsSideways = scroller && getComputedStyle(scroller).overflowX === "auto";
    const isOffScreen =
      (box.left < 0 || box.right > innerWidth + 1) && !scrollsSideways && !node.closest("[role=tablist]");
    const spills =
      node.scrollWidth > node.clientWidth + 1 && getComputedStyle(node).textOverflow !== "ellipsis";
    if (isOffScreen || spills) faults.push(`clipped: ${nameOf(node)}`);
    for (const other of texts.slice(index + 1)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      const isTabLabel = node.closest("[role=tablist]");
      if (other.scroller === scroller && across > 1 && down > 1 && !isTabLabel)
        faults.push(`overlap: ${nameOf(node)} / ${nameOf(other.node)}`);
    }
  });
  return faults;
}
