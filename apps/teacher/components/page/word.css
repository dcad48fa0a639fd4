.quran-word {
  align-items: center;
  border: 0;
  box-sizing: border-box;
  contain: size;
  direction: rtl;
  display: flex;
  flex: none;
  justify-content: center;
  line-height: 1;
  padding-bottom: 0.5em;
  white-space: pre;
}

/* The font's own box reaches into the lines above and below, and must not take their taps. */
.quran-word > span {
  pointer-events: none;
}

.quran-word.framed,
.quran-word.framed > span {
  position: relative;
}
