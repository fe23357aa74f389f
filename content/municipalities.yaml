# lat and lon select the weather forecast. They are the seat of the municipality or, where the seat
# is a separate town or outside the region, a village in the municipality. Source: GUGiK PRNG.
# Along the inclined planes the canal is the border of Pasłęk and Rychliki, so a plane touches both.
# Buczyniec follows the state register of place names (PRNG), whose settlement there is in Pasłęk.
- id: elblag
  name: Elbląg
  type: city
  lat: 54.1611
  lon: 19.40424

- id: gmina-elblag
  name: Gmina Elbląg
  type: rural
  lat: 54.10705 # Komorowo Żuławskie
  lon: 19.51109

- id: gmina-ilawa
  name: Gmina Iława
  type: rural
  lat: 53.63015 # Rudzienice
  lon: 19.66396

- id: gmina-ostroda
  name: Gmina Ostróda
  type: rural
  lat: 53.63406 # Brzydowo
  lon: 19.95605

- id: godkowo
  name: Godkowo
  type: rural
  lat: 54.07974
  lon: 19.90426

- id: gronowo-elblaskie
  name: Gronowo Elbląskie
  type: rural
  lat: 54.0862
  lon: 19.30647

- id: ilawa
  name: Iława
  type: town
  lat: 53.59021
  lon: 19.56985

- id: kisielice
  name: Kisielice
  type: urban-rural
  lat: 53.60858
  lon: 19.26367

- id: lukta
  name: Łukta
  type: rural
  lat: 53.80526
  lon: 20.08493

- id: maldyty
  name: Małdyty
  type: rural
  lat: 53.91978
  lon: 19.74521

- id: markusy
  name: Markusy
  type: rural
  lat: 54.04787
  lon: 19.38586

- id: milejewo
  name: Milejewo
  type: rural
  lat: 54.21754
  lon: 19.54396

- id: milomlyn
  name: Miłomłyn
  type: urban-rural
  lat: 53.76435
  lon: 19.83806

- id: morag
  name: Morąg
  type: urban-rural
  lat: 53.9152
  lon: 19.92723

- id: ostroda
  name: Ostróda
  type: town
  lat: 53.69926
  lon: 19.96066

- id: paslek
  name: Pasłęk
  type: urban-rural
  lat: 54.06533
  lon: 19.65875

- id: rychliki
  name: Rychliki
  type: rural
  lat: 53.98545
  lon: 19.52663

- id: susz
  name: Susz
  type: urban-rural
  lat: 53.71886
  lon: 19.33651

- id: tolkmicko
  name: Tolkmicko
  type: urban-rural
  lat: 54.27 # Łęcze
  lon: 19.46787

- id: zalewo
  name: Zalewo
  type: urban-rural
  lat: 53.84618
  lon: 19.60562
