/*
 * React Native's defaults, but for `position: relative`, which would make each element a layer to
 * paint. `:where` lets any Tailwind class override them.
 */

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}

:where(.tappable) {
  align-items: stretch;
  touch-action: manipulation;
}

:where(.text-run) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

/* Its size does not depend on its text, so new text is laid out once and not measured first. */
@supports (height: 1lh) {
  :where(.flex-row > .one-line.flex-1) {
    height: 1lh;
    contain: strict;
  }
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

/*
 * Out of sight and reach, with its layout kept for when it shows. Under `display: none`, a list
 * would also measure each row as 0 high, and so draw them all.
 */
:where(.kept) {
  contain: layout paint style;
}

.kept[aria-hidden='true'] {
  content-visibility: hidden;
  z-index: -1;
}

@supports not (content-visibility: hidden) {
  .kept[aria-hidden='true'] {
    visibility: hidden;
    contain: strict;
  }
}
