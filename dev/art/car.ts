import { bodies, type CarBody } from './bodies';
import { drawEnd } from './endView';
import { materials } from './materials';
import { WIDTH } from './scenery';
import { drawScene } from './scenes';
import { drawSide } from './sideView';
import { moved, picture } from './svg';

export type { CarBody };

type CarPicture = {
  body: CarBody;
  /** Six-digit hex. */
  colour: string;
  angle: 'left' | 'right' | 'front' | 'back';
  /** Any integer: it picks the scene and arranges it. */
  backdrop: number;
};

const HEIGHT = 800;

/** The part of the picture that survives every crop. */
const SAFE = { width: 850, height: 410 };

export function drawCar({ body, colour, angle, backdrop }: CarPicture) {
  const car = bodies[body];
  const isSide = angle === 'left' || angle === 'right';
  const scale = isSide
    ? SAFE.width / car.length
    : Math.min(2.9, SAFE.height / car.height);
  const ground = Math.round((HEIGHT + car.height * scale) / 2);
  const scene = drawScene(backdrop, ground - (isSide ? 84 : 140));
  const facing = angle === 'right' ? -1 : 1;
  return picture(
    WIDTH,
    HEIGHT,
    scene.backdrop,
    materials(colour, scene.sky),
    moved(
      `translate(${WIDTH / 2} ${ground}) scale(${facing * scale} ${-scale})`,
      isSide ? drawSide(car) : drawEnd(car, angle === 'front'),
    ),
  );
}
