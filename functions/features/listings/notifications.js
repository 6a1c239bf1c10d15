export function describeListingHidden({ id, title }, reason) {
  return {
    kind: 'listingHidden',
    topic: 'orders',
    link: `/seller/listing/${id}`,
    text: {
      en: { title: 'Fyeka hid your listing', body: `${title}. Reason: ${reason}` },
      sw: { title: 'Fyeka imeficha bidhaa yako', body: `${title}. Sababu: ${reason}` },
    },
  };
}

export function describeListingRestored({ id, title }) {
  return {
    kind: 'listingRestored',
    topic: 'orders',
    link: `/seller/listing/${id}`,
    text: {
      en: { title: 'Your listing is allowed again', body: `You can sell ${title} again.` },
      sw: { title: 'Bidhaa yako imeruhusiwa tena', body: `Unaweza kuuza ${title} tena.` },
    },
  };
}
