import bedsideHorizon from '../../assets/images/bedside-horizon.png';
import emptyDevices from '../../assets/images/empty-devices.png';
import emptyHistory from '../../assets/images/empty-history.png';
import emptyRecipes from '../../assets/images/empty-recipes.png';
import emptyReport from '../../assets/images/empty-report.png';
import appIcon from '../../assets/images/icon.png';
import onboardingHealth from '../../assets/images/onboarding-health.png';
import onboardingHome from '../../assets/images/onboarding-home.png';
import onboardingWelcome from '../../assets/images/onboarding-welcome.png';
import skyDawn from '../../assets/images/sky-dawn.png';
import skyDusk from '../../assets/images/sky-dusk.png';
import skyNight from '../../assets/images/sky-night.png';
import soundBrown from '../../assets/images/sound-brown.png';
import soundFan from '../../assets/images/sound-fan.png';
import soundFireplace from '../../assets/images/sound-fireplace.png';
import soundForest from '../../assets/images/sound-forest.png';
import soundOcean from '../../assets/images/sound-ocean.png';
import soundRain from '../../assets/images/sound-rain.png';

/** `npm run artwork` renders these images from assets/art/. Sizes are in points. */
export const ARTWORK_IMAGES = {
  'app-icon': { source: appIcon, width: 1024, height: 1024 },
  'bedside-horizon': { source: bedsideHorizon, width: 393, height: 140 },
  'empty-devices': { source: emptyDevices, width: 280, height: 200 },
  'empty-history': { source: emptyHistory, width: 280, height: 200 },
  'empty-recipes': { source: emptyRecipes, width: 280, height: 200 },
  'empty-report': { source: emptyReport, width: 280, height: 200 },
  'onboarding-health': { source: onboardingHealth, width: 393, height: 260 },
  'onboarding-home': { source: onboardingHome, width: 393, height: 340 },
  'onboarding-welcome': { source: onboardingWelcome, width: 393, height: 560 },
  'sky-dawn': { source: skyDawn, width: 393, height: 460 },
  'sky-dusk': { source: skyDusk, width: 393, height: 460 },
  'sky-night': { source: skyNight, width: 393, height: 460 },
  'sound-brown': { source: soundBrown, width: 172, height: 124 },
  'sound-fan': { source: soundFan, width: 172, height: 124 },
  'sound-fireplace': { source: soundFireplace, width: 172, height: 124 },
  'sound-forest': { source: soundForest, width: 172, height: 124 },
  'sound-ocean': { source: soundOcean, width: 172, height: 124 },
  'sound-rain': { source: soundRain, width: 172, height: 124 },
};

export type ArtworkName = keyof typeof ARTWORK_IMAGES;
