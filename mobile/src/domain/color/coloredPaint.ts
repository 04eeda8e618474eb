import type { Lab, Paint } from '../catalog/paint';

export type ColoredPaint = Paint & { hex: string; lab: Lab };

export function hasColor(paint: Paint): paint is ColoredPaint {
  return paint.lab !== null;
}
