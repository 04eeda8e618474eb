/** The part of spectral.js 3 that the app uses; the package ships no types. */
declare module 'spectral.js' {
  export class Color {
    /** Takes a hex color or the reflectance of 38 bands, from 380 to 750 nm. */
    constructor(value: string | number[]);
    /** The reflectance of each band. */
    readonly R: number[];
    /** Absorption divided by scattering, for each band. */
    readonly KS: number[];
    readonly XYZ: [x: number, y: number, z: number];
    readonly luminance: number;
  }

  export function mix(...colors: [color: Color, factor: number][]): Color;
}
