const light = {
  land: '#EFEDE7',
  centre: '#F6ECDC',
  building: '#E2DFD7',
  park: '#C9E6BF',
  water: '#A9D5F0',
  border: '#B9C0C2',
  street: '#FFFFFF',
  road: '#FFFFFF',
  roadEdge: '#D6D3CB',
  motorway: '#FBE0A0',
  motorwayEdge: '#E6BE6C',
};

export type Inks = typeof light;

const dark: Inks = {
  land: '#1A2331',
  centre: '#232837',
  building: '#222D3D',
  park: '#18382F',
  water: '#14395C',
  border: '#3E4C62',
  street: '#2D394B',
  road: '#3E4C62',
  roadEdge: '#151C28',
  motorway: '#6B6350',
  motorwayEdge: '#151C28',
};

export const inks = { light, dark };
