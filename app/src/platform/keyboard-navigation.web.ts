import { useEffect, useRef, type ComponentProps, type KeyboardEvent } from 'react';
import type { Role, TextInputProps } from 'react-native';

type ElementProps = ComponentProps<'div'>;

const CHOICE_ROLES: readonly Role[] = ['checkbox', 'radio', 'tab'];
const CHOICE_GROUP_SELECTOR = '[role=group], [role=radiogroup], [role=tablist]';
const CURRENT_ITEM_SELECTOR = '[aria-current=true], [aria-current=page]';
const INDEX_OFFSETS_BY_KEY: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

/** By default, react-native-web drops the focus after Enter. */
export const TEXT_INPUT_KEY_PROPS: TextInputProps = { blurOnSubmit: false };

function focusAdjacentChoice(choice: HTMLElement, indexOffset: number): void {
  const group = choice.closest(CHOICE_GROUP_SELECTOR);
  if (!group) return;
  const choices = [...group.querySelectorAll<HTMLElement>(`[role=${choice.getAttribute('role')}]`)];
  choices.at((choices.indexOf(choice) + indexOffset) % choices.length)?.focus();
}

const CHOICE_KEY_PROPS: ElementProps = {
  onKeyDown(event) {
    const indexOffset = event.altKey || event.metaKey ? 0 : INDEX_OFFSETS_BY_KEY[event.key];
    // The default action of these keys is to scroll.
    if (indexOffset || event.key === ' ') event.preventDefault();
    if (indexOffset) focusAdjacentChoice(event.currentTarget, indexOffset);
  },
  onKeyUp(event) {
    if (event.key === ' ') event.currentTarget.click();
  },
};

/** Adds Space and the arrow keys to the roles for which react-native-web handles only Enter. */
export function getControlKeyProps(role: Role): ElementProps {
  return CHOICE_ROLES.includes(role) ? CHOICE_KEY_PROPS : {};
}

/**
 * Props for a view that takes the focus when `contentKey` changes, since Tab could never reach it
 * past an endless list. Escape returns the focus to the control that had it.
 */
export function useFocusRegion(contentKey: string | undefined): ElementProps {
  const regionRef = useRef<HTMLDivElement>(null);
  const openerRef = useRef<Element>(null);
  const previousKeyRef = useRef(contentKey);

  useEffect(() => {
    const hasNewContent = contentKey !== undefined && contentKey !== previousKeyRef.current;
    previousKeyRef.current = contentKey;
    if (!hasNewContent) return;
    openerRef.current = document.activeElement;
    regionRef.current?.focus({ preventScroll: true });
  }, [contentKey]);

  // Pressing the row or link that is already current changes no key, but must lead here too.
  useEffect(() => {
    const region = regionRef.current;
    const parent = region?.parentElement;
    function focusFromCurrentItem({ target }: Event): void {
      const item = (target as Element).closest(CURRENT_ITEM_SELECTOR);
      if (!item || region?.contains(item)) return;
      openerRef.current = item;
      region?.focus({ preventScroll: true });
    }
    parent?.addEventListener('click', focusFromCurrentItem);
    return () => parent?.removeEventListener('click', focusFromCurrentItem);
  }, [contentKey]);

  function restoreFocusOnEscape(event: KeyboardEvent): void {
    // React also bubbles events from a dialog, which is outside the region in the DOM.
    if (event.key !== 'Escape' || !event.currentTarget.contains(event.target as Node)) return;
    event.stopPropagation();
    if (openerRef.current instanceof HTMLElement) openerRef.current.focus();
  }

  return { ref: regionRef, tabIndex: -1, onKeyDown: restoreFocusOnEscape };
}
