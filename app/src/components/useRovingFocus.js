import { useRef } from "react";
import { Platform } from "react-native";

function getTargetIndex(key, index, count) {
  const previousIndex = (index + count - 1) % count;
  const nextIndex = (index + 1) % count;
  const indexByKey = {
    ArrowLeft: previousIndex,
    ArrowUp: previousIndex,
    ArrowRight: nextIndex,
    ArrowDown: nextIndex,
    Home: 0,
    End: count - 1,
  };
  return indexByKey[key];
}

/**
 * ARIA's keyboard pattern for a radio group or a tab list: the group is one tab
 * stop, and the arrow keys move both the focus and the selection.
 * @returns {(index: number) => object} the Touchable props of the option at `index`
 */
export function useRovingFocus({ values, selectedValue, onSelect }) {
  const elements = useRef([]);
  const tabStopIndex = Math.max(values.indexOf(selectedValue), 0);

  function handleKeyDown(event, index) {
    const targetIndex = getTargetIndex(event.key, index, values.length);
    const isBrowserShortcut = event.altKey || event.ctrlKey || event.metaKey;
    if (targetIndex === undefined || isBrowserShortcut) return;
    event.preventDefault();
    elements.current[targetIndex].focus();
    onSelect(values[targetIndex]);
  }

  return (index) => ({
    ref(element) {
      elements.current[index] = element;
    },
    // On Android, -1 would take the option away from a keyboard altogether.
    tabIndex: Platform.select({ web: index === tabStopIndex ? 0 : -1 }),
    onKeyDown: (event) => handleKeyDown(event, index),
    onPress: () => onSelect(values[index]),
  });
}
