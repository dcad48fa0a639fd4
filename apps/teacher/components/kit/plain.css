/* React Native's defaults. `:where` lets any style override them. */
:where(.box) {
  align-content: flex-start;
  align-items: stretch;
  border: 0 solid;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  min-height: 0;
  min-width: 0;
  position: relative;
  z-index: 0;
}

:where(.words) {
  box-sizing: border-box;
  overflow-wrap: break-word;
  unicode-bidi: isolate;
  white-space: pre-wrap;
}

:where(.target) {
  background: none;
  cursor: pointer;
  margin: 0;
  padding: 0;
  touch-action: manipulation;
  user-select: none;
}

.target:disabled {
  cursor: default;
}

.fades:enabled:active {
  opacity: 0.6;
}

.shades:enabled:active {
  background-color: rgb(128 112 90 / 20%);
}

.shield {
  border-radius: 50%;
  left: 0;
  position: fixed;
  top: 0;
  touch-action: manipulation;
  user-select: none;
  z-index: 100000;
  -webkit-tap-highlight-color: transparent;
}

.scrolls {
  contain: strict;
  display: block;
  flex: 1;
  overflow: hidden auto;
}

.layers {
  flex: 1;
  min-height: 0;
  position: relative;
  z-index: 0;
}

.layer {
  contain: strict;
  display: flex;
  flex-direction: column;
  inset: 0;
  position: absolute;
}

/* Safari before 18 has no `content-visibility`, so a covered layer is also clear, and behind. */
.covered {
  content-visibility: hidden;
  opacity: 0;
  z-index: -1;
}

/* Laid out already, so that showing it only paints. */
.unseen {
  visibility: hidden;
}
