import { paintContinents } from './continents';
import type { Inks } from './inks';
import type { Camera } from './projection';
import { paintDistricts, paintRoads } from './streets';
import { paintCountryside, paintRivers } from './terrain';

/** Closer than this, true coasts are too coarse and the land is invented. */
const LAST_ATLAS_SCALE = 2 ** 15;

export function paintMap(canvas: HTMLCanvasElement, camera: Camera, ink: Inks) {
  canvas.width = camera.width * window.devicePixelRatio;
  canvas.height = camera.height * window.devicePixelRatio;
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(window.devicePixelRatio, window.devicePixelRatio);
  pen.lineJoin = 'round';
  if (camera.transform.k < LAST_ATLAS_SCALE) {
    paintContinents(pen, camera, ink);
    return;
  }
  pen.fillStyle = ink.land;
  pen.fillRect(0, 0, camera.width, camera.height);
  paintDistricts(pen, camera, ink);
  paintCountryside(pen, camera, ink);
  paintRivers(pen, camera, ink);
  paintRoads(pen, camera, ink);
}
