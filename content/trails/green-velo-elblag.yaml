type: land
activity: bike
name_pl: Green Velo z Elbląga nad Zalew Wiślany
name_en: Green Velo, Elbląg to the Vistula Lagoon
description_pl: >-
  Pierwszy etap Wschodniego Szlaku Rowerowego Green Velo, który liczy w sumie blisko dwa tysiące
  kilometrów. Zaczyna się na elbląskiej starówce, mija katedrę i Bramę Targową, a potem przez
  leśny park Bażantarnia wspina się na Wysoczyznę Elbląską. To zupełnie inny krajobraz niż nad
  kanałem: bukowe lasy, długie podjazdy i kręte zjazdy. Najwyższy punkt leży około 180 metrów nad
  poziomem morza.

  Za Jagodnikiem i Łęczem trasa opada nad Zalew Wiślany. Nasz odcinek kończy się w Suchaczu, ale
  znaki prowadzą dalej, do Kadyn i Fromborka. Przyda się rower z przerzutkami i sprawnymi
  hamulcami. Zostaw zapas sił na powrót, a gdy znaki w terenie różnią się od mapy, zaufaj znakom.
description_en: >-
  The first stage of Green Velo, the cycle route that runs for almost two thousand kilometres
  through eastern Poland. It starts in Elbląg’s Old Town, passes the cathedral and the Market
  Gate, then climbs through Bażantarnia forest park onto the Elbląg Upland. The landscape is
  nothing like the canal’s: beech woods, long climbs and winding descents. The highest point is
  about 180 metres above sea level.

  After Jagodnik and Łęcze the route drops to the Vistula Lagoon. Our section ends in Suchacz, but
  the signs carry on to Kadyny and Frombork. You will want gears and good brakes. Save some energy
  for the way back, and where the signs differ from the map, trust the signs.
artwork: forest
line:
  id: green-velo
  to: { name: Suchacz, lat: 54.2839, lon: 19.43862 }
stops:
  - elblag-boulevard
  - elblag-cathedral
  - elblag-old-town-hall
  - elblag-market-gate
  - hotel-mlyn
  - bazantarnia
sources:
  - http://archiwalnyportal.warmia.mazury.pl/turystyka/wschodni-szlak
  - http://czytanietoprzygoda.pl/green-velo-z-elblaga-do-bialegostoku/
  - https://github.com/damian98g/Greenvelo
