import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/** Sorts the DOM children of `container` by `data-index`, moving only those out of order. */
function sortCells(container) {
  const cells = [...container.children].sort(
    (a, b) => a.dataset.index - b.dataset.index,
  );
  // A cell that is moved loses the focus, so the others move around it.
  const focusedIndex = cells.findIndex((cell) => cell.matches(":focus-within"));
  const pivotIndex =
    focusedIndex === -1 ? Math.floor(cells.length / 2) : focusedIndex;

  for (let index = pivotIndex + 1; index < cells.length; index++) {
    const previousCell = cells[index - 1];
    if (previousCell.nextSibling !== cells[index])
      previousCell.after(cells[index]);
  }
  for (let index = pivotIndex - 1; index >= 0; index--) {
    const nextCell = cells[index + 1];
    if (nextCell.previousSibling !== cells[index])
      nextCell.before(cells[index]);
  }
}

/**
 * FlashList's `CellRendererComponent` for browsers. FlashList repositions a recycled
 * cell without moving its DOM node, which makes Tab and screen readers skip rows.
 */
export function OrderedCell({ index, ref, ...props }) {
  const elementRef = useRef(null);
  useImperativeHandle(ref, () => elementRef.current, []);
  useLayoutEffect(() => sortCells(elementRef.current.parentNode), [index]);
  return <View ref={elementRef} dataSet={{ index }} {...props} />;
}
