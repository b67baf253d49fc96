# A query, and a pattern for the French name of its first product, in lower case without accents.
# The expectations are model-labelled, and no native reader has checked the Arabic or the Darija.

everyday:
  four mixte: ^four mixte
  fours mixtes: ^four mixte
  four mi: ^four mi
  four mixte 220v: ^four mixte
  armoire refrigeree: ^armoire refrigeree
  refrigirateur: armoire refrigeree|refrigerateur
  machine a cafe 2 groupes: machine (a cafe|espresso|expresso)
  lave vaisselle capot: ^lave.vaisselle.*capot
  chaises terasse: ^chaise
  friteuze 2 bac: ^friteuse
  frigo: armoire refrigeree|refrigerateur
  piano 4 feux: ^fourneau
  plonge 2 bacs: ^plonge
  tour pizza: ^(tour|table).*pizza
  ثلاجة: armoire refrigeree|refrigerateur
  الة القهوة: machine (a cafe|espresso|expresso)
  عجانه: ^petrin
  فران: '^four '
  makina dyal 9ahwa: machine (a cafe|espresso|expresso)
  krasa: ^chaise

french:
  cuisiniere a gaz professionnelle: ^fourneau
  congelateur bahut: ^congelateur coffre
  petrins spirale: ^petrin
  laveverre: ^lave.verres
  presse agrume automatique: ^presse.oranges
  machine a panini: ^grill panini
  vitrine gateaux: ^vitrine a patisserie
  robot patissier: ^batteur
  trancheur jambon: ^trancheuse
  hotte aspirante cuisine restaurant: ^hotte
  parasols pour café: ^parasol
  verres a the marocain: ^verre a the
  sachet kraft: ^sac kraft
  thermostat friteuse: ^thermostat
  produit pour degraisser le four: ^degraissant

unfinished:
  salam: ^salamandre
  chambre fr: ^chambre froide
  moulin caf: ^moulin a cafe
  rotiss: ^rotissoire
  tabou: ^tabouret

mistyped:
  congelatuer: ^congelateur
  machine a cfae: ^machine a cafe
  lave vesselle: ^lave.vaisselle
  hachoire viande: ^hachoir
  couscousiere: ^couscoussier
  tajinne: ^tajine
  blendeur: ^blender
  crepiere a gas: ^crepiere gaz
  adoucisseur deau: ^adoucisseur
  fourno 6 feu: ^fourneau.*6 feux

measured:
  frigo 2 portes: ^armoire refrigeree.*2 (portes|portillons)
  friteuse 8 litres: ^friteuse.*8 l
  four mixte 10 niveaux 380v: ^four mixte.*10 niveaux
  boite pizza 33cm: ^boite a pizza 33
  machine cafe 3 groupe: ^machine a cafe.*3 groupes

coded:
  tx 611 m: ^four mixte 6
  FM1011x: ^four mixte 10
  saghro c5d: ^four mixte
  ec-611: ^four mixte.*bitension
  resistance fm623: ^resistance

arabic:
  مقلاة كهربائية: ^friteuse electrique
  آلة صنع الثلج: ^machine a glacons
  مطحنة البن: ^moulin a cafe
  غسالة الأواني: ^lave.vaisselle
  كؤوس الشاي: ^verre a the
  أطباق: ^assiette
  المجمدات: ^congelateur
  عصارة برتقال: ^presse.oranges
  فرن ٦ مستويات: ^four.*6 niveaux
  مفرمة اللحوم: ^hachoir

darija:
  tbasel: ^assiette
  3ejjana dyal lkhobz: ^petrin
  ferrane dial pizza: ^four a pizza
  tajin dyal fekhar: ^tajine
  makina dial limoun: ^presse.oranges
  chwaya fakher: ^grill a charbon
  بغيت طبلة ديال القهوة: ^table
  ماكينة ديال الكفتة: ^hachoir
  mizan: ^balance
  jafil: javel

mixed:
  machine shwarma: ^grill chawarma
  makina d9ahwa: ^machine a cafe
  ماكينة غسل الصحون: ^lave.vaisselle
  فران pizza: ^four a pizza
  gobelets cafe: ^gobelet
  ferran 7alwa: ^four a convection
  fo: '^four '
  frig: ^armoire refrigeree
