# The map shows the categories as chips, in this order.
# icon: an Ionicons name. color: a palette name of the theme. artwork: the default scene of a place.
# search_terms: words besides its name, in any language, that find the category's places.
- id: monument
  name_pl: Zabytki kanału
  name_en: Monuments
  icon: cog
  color: orange
  kind: monument
  artwork: canal
  search_terms: [kanał elbląski, canal, boat lift, slipway]

- id: heritage
  name_pl: Historia
  name_en: Heritage
  icon: business
  color: amber
  kind: monument
  artwork: castle
  search_terms: [zabytki, history, historic]

- id: church
  name_pl: Kościoły
  name_en: Churches
  icon: notifications
  color: violet
  kind: monument
  artwork: church
  search_terms: [kościół, church]

- id: museum
  name_pl: Muzea
  name_en: Museums
  icon: library
  color: indigo
  kind: tourist
  artwork: museum
  search_terms: [muzeum, wystawa, exhibition]

- id: nature
  name_pl: Przyroda
  name_en: Nature
  icon: leaf
  color: green
  kind: tourist
  artwork: forest
  search_terms: [natura, wildlife]

- id: viewpoint
  name_pl: Widoki
  name_en: Viewpoints
  icon: binoculars
  color: lime
  kind: tourist
  artwork: viewpoint
  search_terms: [punkt widokowy, panorama]

- id: port
  name_pl: Porty
  name_en: Ports
  icon: boat
  color: blue
  kind: service
  artwork: port
  search_terms: [rejsy, statek, statki, bilety, cruises, boat trips, tickets]

- id: marina
  name_pl: Mariny
  name_en: Marinas
  icon: help-buoy
  color: cyan
  kind: service
  artwork: marina
  search_terms: [żeglarze, jachty, kajaki, cumowanie, sailing, yachts, kayaks, canoes, mooring]

- id: campsite
  name_pl: Biwaki
  name_en: Campsites
  icon: bonfire
  color: teal
  kind: commercial
  artwork: campsite
  search_terms:
    [
      camping,
      campground,
      camp site,
      kempingi,
      namioty,
      pola namiotowe,
      noclegi,
      tents,
      accommodation,
    ]

- id: hotel
  name_pl: Noclegi
  name_en: Hotels
  icon: bed
  color: purple
  kind: commercial
  artwork: hotel
  search_terms: [hotele, pokoje, accommodation, rooms]

- id: food
  name_pl: Jedzenie
  name_en: Food
  icon: restaurant
  color: rose
  kind: commercial
  artwork: restaurant
  search_terms: [restauracje, obiad, restaurants, eat, lunch, dinner]

- id: information
  name_pl: Informacja
  name_en: Information
  icon: information-circle
  color: sky
  kind: service
  artwork: information

- id: station
  name_pl: Stacje
  name_en: Stations
  icon: train
  color: slate
  kind: service
  artwork: station
  search_terms: [dworzec, pociąg, kolej, PKP, trains, railway]
