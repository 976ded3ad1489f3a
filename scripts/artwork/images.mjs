/**
 * @typedef {object} Layer
 * @property {string} source A file in assets/artwork/.
 * @property {number} scale The layer's width as a fraction of the image's width.
 *
 * @typedef {object} Image
 * @property {string} path The output PNG file, relative to the project root.
 * @property {number} size The width and height in pixels.
 * @property {Layer[]} layers From back to front.
 * @property {string} [style] CSS declarations for the layers' container.
 * @property {boolean} [isOpaque] Omits the alpha channel, which the App Store rejects in the icon.
 */

const IOS_CATALOG = 'ios/Tazzina/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Cream porcelain has no contrast on the light launch screen. */
const BROWN_GLAZE = `
  --glaze: #7A4B32; --glaze-highlight: #9A6645; --glaze-shade: #4F3020; --shadow: #1C1712;
  --rim: #7A4B32; --steam: #C98A4B; --floor-shadow: 0.18;`;

const BACKGROUND = { source: 'icon-background.svg', scale: 1 };
const createCupLayer = (scale) => ({ source: 'cup.svg', scale });
const createSilhouetteLayer = (scale) => ({ source: 'cup-silhouette.svg', scale });

/** @returns {Image[]} */
function listIosImages() {
  const iconSet = `${IOS_CATALOG}/AppIcon.appiconset`;
  const logoSet = `${IOS_CATALOG}/SplashScreenLogo.imageset`;
  const cup = createCupLayer(1.1);
  return [
    { path: `${iconSet}/icon.png`, size: 1024, layers: [BACKGROUND, cup], isOpaque: true },
    { path: `${iconSet}/icon-dark.png`, size: 1024, layers: [cup] },
    {
      path: `${iconSet}/icon-tinted.png`,
      size: 1024,
      layers: [cup],
      style: 'background: black; filter: grayscale(1);',
      isOpaque: true,
    },
    ...[2, 3].flatMap((pixelRatio) => {
      const logo = { size: 200 * pixelRatio, layers: [createCupLayer(1)] };
      return [
        { ...logo, path: `${logoSet}/logo@${pixelRatio}x.png`, style: BROWN_GLAZE },
        { ...logo, path: `${logoSet}/logo-dark@${pixelRatio}x.png` },
      ];
    }),
  ];
}

/**
 * The scales keep the cup inside Android's safe circles: 66 of 108 dp in an adaptive icon, and
 * 192 of 288 dp on the launch screen.
 *
 * @returns {Image[]}
 */
function listAndroidImages(density, pixelRatio) {
  const createImage = (type, name, sizeInDp, layers, style) => ({
    path: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
    size: sizeInDp * pixelRatio,
    layers,
    style,
  });
  const legacyLayers = [BACKGROUND, createCupLayer(0.94)];
  return [
    createImage('mipmap', 'ic_launcher', 48, legacyLayers, 'clip-path: circle(46%);'),
    createImage('mipmap', 'ic_launcher_background', 108, [BACKGROUND]),
    createImage('mipmap', 'ic_launcher_foreground', 108, [createCupLayer(0.62)]),
    createImage('mipmap', 'ic_launcher_monochrome', 108, [createSilhouetteLayer(0.56)]),
    createImage('drawable', 'ic_notification', 24, [createSilhouetteLayer(1.3)]),
    createImage('drawable', 'splashscreen_logo', 288, [createCupLayer(0.69)], BROWN_GLAZE),
    createImage('drawable-night', 'splashscreen_logo', 288, [createCupLayer(0.69)]),
  ];
}

export const IMAGES = [
  ...listIosImages(),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, pixelRatio]) =>
    listAndroidImages(density, pixelRatio),
  ),
];
