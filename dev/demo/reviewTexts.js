/** Reviews that suit any product, given out in turn. */
export const DEMO_REVIEWS = [
  { stars: 5, text: 'Exactly as in the photos, and it came in two days.' },
  { stars: 5, text: 'Bidhaa nzuri sana. Nitaagiza tena.' },
  { stars: 4, text: 'Good quality for the price. The box was a little dented.' },
  { stars: 5, text: '' },
  { stars: 4, text: 'Imefika salama na muuzaji anajibu haraka.' },
  { stars: 5, text: 'Cheaper than in Kariakoo, even with delivery.' },
  { stars: 3, text: 'Ni sawa kwa bei yake, ila ilichelewa kidogo kufika.' },
  { stars: 5, text: 'Ubora ni mzuri na imefungwa vizuri. Asanteni.' },
  { stars: 4, text: '' },
  { stars: 5, text: 'My second order from this store, and just as good as the first.' },
  { stars: 2, text: 'Not the quality that I expected from the description.' },
  { stars: 5, text: 'Nimeipenda. Dereva alinipigia kabla ya kufika.' },
  { stars: 4, text: 'Well packed, and the seller answered my questions the same day.' },
];
