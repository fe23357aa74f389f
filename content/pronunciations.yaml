# How the synthetic voices say names. An entry is one word, and its letter case matters.

# Foreign names, respelled as a Pole would read them. Both voices use this spelling. In Polish, an
# entry also covers the name with an ending: "Steenke" covers "Steenkego".
respellings:
  Carl: Karl
  Die: Di
  Dohn: Don
  Dohna: Dona
  Dönhoff: Denhof
  EL: El
  Eylau: Ajlau
  Finck: Fink
  Finckenstein: Finkensztajn
  Gottfried: Gotfrid
  Grünort: Grinort
  Heini: Hajni
  Hertha: Herta
  Hossfeld: Hosfeld
  Jacob: Jakob
  Johann: Johan
  Königsberg: Kenigsberg
  Lentze: Lence
  Preußisch: Projsisz
  Schichau: Szichau
  Schlöndorff: Szlendorf
  Seerose: Zeroze
  Steenke: Sztenke
  Tetzlaff: Teclaf
  Volker: Folker
  Zeit: Cajt
  ZOWIK: Zowik

# Names that only the Polish voice gets wrong, respelled in the same way.
polish_respellings:
  Bismarck: Bismark
  Camping: Kemping
  Collis: Kolis
  Francis: Fransis
  John: Dżon
  Johnem: Dżonem
  Malkovich: Malkowicz
  Resort: Rezort
  Sand: Send
  Savio: Sawjo
  Tailor: Tejlor
  Valley: Wali
  von: fon

# Polish words that the English voice would take for English. Capitalised words with a Polish
# letter, with cz, sz, rz or dz, or with an ending such as -owo, -ski or -iec need no entry.
polish_words:
  - Binduga
  - Biskaje
  - Bryza
  - Buk
  - Chrobry
  - Dauby
  - Dom
  - Drulity
  - Druzno
  - Ducha
  - Ekomarina
  - Ewingi
  - Fala
  - Folwark
  - Galeria
  - Gardyny
  - Georg
  - Grunwald
  - Gustaw
  - Jasne
  - Jelenie
  - Jeziorak
  - Kanale
  - Kaper
  - Karnity
  - Karol
  - Klepa
  - Kraga
  - Kretowiny
  - Liwa
  - Luba
  - Malbork
  - Marek
  - Mazury
  - Narie
  - Pan
  - Pingwin
  - Piniewo
  - Ponary
  - Ruda
  - Siemiany
  - Silm
  - Skarbek
  - Skarlin
  - Stare
  - Stary
  - Tartak
  - Tawerna
  - Truso
  - ulica
  - Wielka
  - Wielki
  - Woda
  - Wulfstan
  - Wyspie
  - Zagadka
  - Zajazd
  - Zalewo
  - Zamek
  - Zbigniew
  - Zielona
  - Zygmunt
