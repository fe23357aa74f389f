# The map shows the categories as chips, in this order.
# icon: an Ionicons name. color: a palette name of the theme. artwork: the default scene of a place.
- id: monument
  name_pl: Zabytki kanału
  name_en: Monuments
  icon: cog
  color: orange
  kind: monument
  artwork: canal

- id: heritage
  name_pl: Historia
  name_en: Heritage
  icon: business
  color: amber
  kind: monument
  artwork: castle

- id: church
  name_pl: Kościoły
  name_en: Churches
  icon: notifications
  color: violet
  kind: monument
  artwork: church

- id: museum
  name_pl: Muzea
  name_en: Museums
  icon: library
  color: indigo
  kind: tourist
  artwork: museum

- id: nature
  name_pl: Przyroda
  name_en: Nature
  icon: leaf
  color: green
  kind: tourist
  artwork: forest

- id: viewpoint
  name_pl: Widoki
  name_en: Viewpoints
  icon: binoculars
  color: lime
  kind: tourist
  artwork: viewpoint

- id: port
  name_pl: Porty
  name_en: Ports
  icon: boat
  color: blue
  kind: service
  artwork: port

- id: marina
  name_pl: Mariny
  name_en: Marinas
  icon: help-buoy
  color: cyan
  kind: service
  artwork: marina

- id: campsite
  name_pl: Biwaki
  name_en: Campsites
  icon: bonfire
  color: teal
  kind: commercial
  artwork: campsite

- id: hotel
  name_pl: Noclegi
  name_en: Hotels
  icon: bed
  color: purple
  kind: commercial
  artwork: hotel

- id: food
  name_pl: Jedzenie
  name_en: Food
  icon: restaurant
  color: rose
  kind: commercial
  artwork: restaurant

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
