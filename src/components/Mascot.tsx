import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function Mascot({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      {/* Background */}
      <Circle cx="100" cy="100" r="96" fill="#FF6B00" fillOpacity="0.13" />
      {/* Tail */}
      <Path d="M76 132C58 146 40 162 27 183c24-5 47-18 65-34z" fill="#14907F" />
      <Path d="M72 124c-18 8-36 20-51 37 23 1 46-7 63-19z" fill="#1FA96A" />
      {/* Perch */}
      <Path d="M72 171h84" stroke="#B9793F" strokeWidth="7" strokeLinecap="round" />
      {/* Feet */}
      <Path
        d="M100 158v13m7-13v13m15-15v15m7-17v17"
        stroke="#FFB039"
        strokeWidth="5.5"
        strokeLinecap="round"
      />
      {/* Body */}
      <Path
        d="M108 26c26 0 43 19 43 43 0 10-2 16-2 24 0 8 3 14 3 25 0 27-18 44-44 44-27 0-45-17-45-45 0-16 3-27 3-46 0-26 17-45 42-45z"
        fill="#4CC768"
      />
      {/* Belly */}
      <Path
        d="M126 108c14 0 21 7 20 18-2 18-15 31-34 31-9 0-13-6-11-18 2-17 10-31 25-31z"
        fill="#B9EC8F"
      />
      {/* Collar */}
      <Path
        d="M67 88c20 17 58 19 81 5"
        fill="none"
        stroke="#FF6B00"
        strokeWidth="6"
        strokeLinecap="round"
      />
      {/* Wing */}
      <Path
        d="M84 107c14 0 22 10 19 22-4 15-24 25-47 25 3-8 5-15 7-25 2-13 9-22 21-22z"
        fill="#1FA96A"
      />
      {/* Crest */}
      <Path
        d="M103 29c-7-3-12-9-12-15 8 0 15 4 19 11 0-6 3-11 8-14 3 6 2 13-2 19z"
        fill="#4CC768"
      />
      {/* Beak */}
      <Path d="M139 72h17c0 9-5 14-11 13-5-1-7-6-6-13z" fill="#B92D1D" />
      <Path
        d="M143 51c15-3 28 8 27 22 0 6-3 11-7 15-1-9-7-14-21-14-8-4-7-20 1-23z"
        fill="#F0452B"
      />
      {/* Eye */}
      <Circle cx="116" cy="59" r="13" fill="#FFFFFF" />
      <Circle cx="118" cy="59" r="8" fill="#22302A" />
      <Circle cx="121" cy="56" r="2.8" fill="#FFFFFF" />
      {/* Cheek */}
      <Ellipse cx="103" cy="79" rx="9" ry="6" fill="#FFD166" fillOpacity="0.85" />
    </Svg>
  );
}
