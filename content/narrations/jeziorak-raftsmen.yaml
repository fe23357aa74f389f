title_pl: Las, który pływał
title_en: The forest that floated
lat: 53.72298
lon: 19.64311
text_pl: >-
  Na długo przed żaglówkami po Jezioraku pływał las. Drzewa ścinano zimą, bo po śniegu najłatwiej
  było dociągnąć pnie do brzegu. Na polanach zwanych bindugami szykowano je do spławu, a potem
  flisacy prowadzili drewno wodą.

  Już w czternastym wieku mieszczanie z Zalewa przekopali sobie do Jezioraka własny kanał, między
  innymi po to, by sprowadzać budulec i opał. Siekiery pracowały tak pilnie, że zmieniły całą
  puszczę. Kiedyś rosły tu głównie dęby i graby, z czasem przewagę zdobyły drzewa iglaste.
  Spójrzcie na brzegi: których widzicie dziś więcej?
text_en: >-
  Long before the sailing boats, it was the forest that floated on Jeziorak. Trees were felled in
  winter, when trunks were easiest to drag to the shore over snow. In clearings by the water they
  were made ready, and then raftsmen steered the timber along the lake.

  As early as the fourteenth century, the townspeople of Zalewo dug their own canal to Jeziorak,
  partly to bring in building timber and firewood. The axes were so busy that they changed the
  whole forest. Once it was mostly oak and hornbeam, but in time the conifers took over. Look at
  the shores: which do you see more of today?
sources:
  - http://kanalelblaski.eu/1528-tartaki-i-flisactwo-na-ewingach-i-jezioraku.html
  - parkikrajobrazowewarmiimazur.pl, "Co widać z pomostu na Jeziorze Płaskim?"
