export interface Cone {
  /** Text, never a number: cone 06 is over 200 °C cooler than cone 6. */
  name: string;
  celsius: number;
}

/** Orton self-supporting cones heated at 60 °C per hour, coolest first. */
export const CONES: readonly Cone[] = [
  { name: '022', celsius: 586 },
  { name: '021', celsius: 600 },
  { name: '020', celsius: 626 },
  { name: '019', celsius: 678 },
  { name: '018', celsius: 715 },
  { name: '017', celsius: 738 },
  { name: '016', celsius: 772 },
  { name: '015', celsius: 791 },
  { name: '014', celsius: 807 },
  { name: '013', celsius: 837 },
  { name: '012', celsius: 861 },
  { name: '011', celsius: 875 },
  { name: '010', celsius: 903 },
  { name: '09', celsius: 920 },
  { name: '08', celsius: 942 },
  { name: '07', celsius: 976 },
  { name: '06', celsius: 998 },
  { name: '05.5', celsius: 1015 },
  { name: '05', celsius: 1031 },
  { name: '04', celsius: 1063 },
  { name: '03', celsius: 1086 },
  { name: '02', celsius: 1102 },
  { name: '01', celsius: 1119 },
  { name: '1', celsius: 1137 },
  { name: '2', celsius: 1142 },
  { name: '3', celsius: 1152 },
  { name: '4', celsius: 1162 },
  { name: '5', celsius: 1186 },
  { name: '5.5', celsius: 1203 },
  { name: '6', celsius: 1222 },
  { name: '7', celsius: 1239 },
  { name: '8', celsius: 1249 },
  { name: '9', celsius: 1260 },
  { name: '10', celsius: 1285 },
  { name: '11', celsius: 1294 },
  { name: '12', celsius: 1306 },
  { name: '13', celsius: 1331 },
  { name: '14', celsius: 1365 },
];
