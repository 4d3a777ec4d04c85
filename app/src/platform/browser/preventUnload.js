/** Has the browser ask before the tab is closed or reloaded, until the returned function is called. */
export function preventUnload() {
  const handleUnload = (event) => event.preventDefault();
  window.addEventListener("beforeunload", handleUnload);
  return () => window.removeEventListener("beforeunload", handleUnload);
}
