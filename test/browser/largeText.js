// Runs in the page. A browser ignores React Native's text scaling, so this doubles each text as a
// phone would, within the limits that its props set.
export function doubleText() {
  for (const element of document.querySelectorAll('#root :is([dir], input, textarea)')) {
    let scale = 2;
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    do {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : maxFontSizeMultiplier || 2);
      fiber = fiber.return;
    } while (typeof fiber.type !== 'string');

    const texts = [element, ...element.querySelectorAll('span')].filter(
      (text) => !text.dataset.doubled,
    );
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      };
    });
    texts.forEach((text, index) => {
      Object.assign(text.style, sizes[index]);
      text.dataset.doubled = 'yes';
    });
  }
}
