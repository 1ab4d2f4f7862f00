/** The European maximum height of a truck. A lower limit keeps trucks out. */
export const TRUCK_HEIGHT_M = 4;
/** A weight limit up to this one admits only vans and light trucks. */
export const LIGHT_TRUCK_WEIGHT_T = 7.5;
