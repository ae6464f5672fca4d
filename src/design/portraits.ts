import portrait1 from '../../assets/portraits/portrait1.png';
import portrait2 from '../../assets/portraits/portrait2.png';
import portrait3 from '../../assets/portraits/portrait3.png';
import portrait4 from '../../assets/portraits/portrait4.png';
import portrait5 from '../../assets/portraits/portrait5.png';
import portrait6 from '../../assets/portraits/portrait6.png';

/** Drawn faces for illustrations. */
export const PORTRAITS = [portrait1, portrait2, portrait3, portrait4, portrait5, portrait6] as const;
