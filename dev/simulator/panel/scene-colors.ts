/** The bedroom's surfaces without lamplight. */
export const sceneColors = {
  wallTop: '#141938',
  wallBottom: '#1B2147',
  floor: '#0B0F22',
  windowFrame: '#39416E',
  curtain: '#262C5C',
  curtainFold: '#1D2249',
  furniture: '#2A2B4E',
  furnitureEdge: '#3C3D66',
  linen: '#8F98C4',
  blanket: '#414A94',
  blanketShade: '#323A7A',
  skin: '#B9948C',
  hair: '#15152B',
  lampOff: '#565B86',
  lampOn: '#FFE3AE',
};
