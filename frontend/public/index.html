<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* React Native's defaults, for the bare elements of Box, Tappable, Text and Icon. Its
         `position: relative` is left out, since that would make each of them a layer to paint. */
      .view {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      button.view {
        text-align: start;
        touch-action: manipulation;
      }
      .text {
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      .one-line {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      .few-lines {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: hidden;
        overflow: clip;
      }
      .input {
        appearance: none;
        resize: none;
      }
      :where(.input) {
        background-color: transparent;
      }
      .input::placeholder {
        color: var(--placeholder);
      }
      .covered {
        visibility: hidden;
      }
      .ahead {
        display: none;
      }
      /* Quicker, but not for WebKit, which alone has the second property: there, what is skipped or
         contained can stay blank once it is in view. */
      @supports (content-visibility: hidden) and (not (-webkit-hyphens: none)) {
        .covered {
          visibility: inherit;
          content-visibility: hidden;
        }
        .ahead {
          display: flex;
        }
        .contained {
          contain: strict;
        }
        .contained-row {
          contain: content;
        }
        .skipped-out-of-view {
          content-visibility: auto;
        }
      }
      .icon {
        font-family: ionicons;
        line-height: normal;
        user-select: none;
      }
      /* Two rings, so that one shows on a white card and the other on a coloured band. */
      #root :focus-visible,
      [aria-modal] :focus-visible {
        outline: 2px solid #1d4ed8;
        outline-offset: 1px;
        box-shadow: 0 0 0 1px white;
      }
      /* A field's frame shows its focus. */
      :is(#root, [aria-modal]) :is(input:not([type='checkbox']), textarea, select):focus-visible {
        outline: none;
        box-shadow: none;
      }
      /* Tailwind's reset leaves the text of an empty field too pale. */
      :is(#root, [aria-modal]) :placeholder-shown {
        color: #4b5563;
      }
      /* WebKit would draw a grey button inside the field's frame. */
      select {
        appearance: none;
        padding: 0 32px 0 12px !important;
        text-overflow: ellipsis;
        background: no-repeat right 10px center / 16px
          url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='m3 6 5 5 5-5' fill='none' stroke='%234b5563' stroke-width='1.8'/%3E%3C/svg%3E");
      }
      /* Scrolling to a field also shows its label above and its error below. */
      input, textarea, select { scroll-margin: 32px 0 64px; }
    </style>
  </head>
  <body>
    <noscript>Optical Shop needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
