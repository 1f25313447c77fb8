/* The stack hides a covered screen with `display: none`, where a phone keeps its layout. FlashList
   would then measure every row as 0 high and render them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A sheet that is sliding in extends below the window, and must not make the page scrollable. */
#root,
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* As on a phone, text shrinks only when its style says so, and then below its longest word too. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}
