export function appendElement(
  parent: HTMLElement,
  className: string,
): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  parent.append(element);
  return element;
}
