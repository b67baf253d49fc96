- category: assiettes
  picture: dinner-plate
  description: Bord renforcé contre les ébréchures et émail résistant aux couverts. S’empile sans se rayer.
  descriptionAr: حافة مقواة ضد الكسر وطلاء يقاوم الخدش. سهل التكديس.
  products:
    - name: Assiette plate 27 cm, lot de 12
      nameAr: صحن مسطح 27 سم، طقم من 12
      brand: Volubia
      model: AP-27
      specs:
        - [Diamètre, 27 cm]
        - [Matériau, Porcelaine]
        - [Couleur, Blanc]
        - [Lavable au lave-vaisselle, Oui]
        - [Micro-ondes, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '330.00', stock: 236, deliveryDays: 2, warrantyMonths: 0 }
    - name: Assiette à dessert 20 cm, lot de 12
      nameAr: صحن للتحلية 20 سم، طقم من 12
      brand: Volubia
      model: AP-20
      specs:
        - [Diamètre, 20 cm]
        - [Matériau, Porcelaine]
        - [Couleur, Blanc]
        - [Lavable au lave-vaisselle, Oui]
        - [Micro-ondes, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '210.00', stock: 145, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '215.00', stock: 240, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '220.00', stock: 107, deliveryDays: 2, warrantyMonths: 0 }
    - name: Assiette creuse 22 cm, lot de 12
      nameAr: صحن عميق 22 سم، طقم من 12
      brand: Volubia
      model: AC-22
      specs:
        - [Diamètre, 22 cm]
        - [Matériau, Porcelaine]
        - [Couleur, Blanc]
        - [Lavable au lave-vaisselle, Oui]
        - [Micro-ondes, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '280.00', stock: 70, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '285.00', stock: 69, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '295.00', stock: 180, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '305.00', stock: 159, deliveryDays: 2, warrantyMonths: 0 }
    - name: Assiette à pizza 33 cm, lot de 6
      nameAr: صحن للبيتزا 33 سم، طقم من 6
      brand: Volubia
      model: AZ-33
      specs:
        - [Diamètre, 33 cm]
        - [Matériau, Porcelaine]
        - [Couleur, Blanc]
        - [Lavable au lave-vaisselle, Oui]
        - [Micro-ondes, Oui]
        - [Conditionnement, Lot de 6]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '310.00', stock: 164, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '325.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '330.00', stock: 68, deliveryDays: 3, warrantyMonths: 0 }
    - name: Assiette décor bleu de Fès 26 cm, lot de 6
      nameAr: صحن بزخرفة فاسية زرقاء 26 سم، طقم من 6
      brand: Tamegra
      model: Fassi-26
      specs:
        - [Diamètre, 26 cm]
        - [Matière, Céramique]
        - [Couleur, Bleu et blanc]
        - [Passe au lave-vaisselle, Non]
        - [Micro-ondes, Non]
        - [Pièces par colis, '6']
      offers:
        - { vendor: souss-chr, priceMad: '420.00', stock: 99, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '430.00', stock: 188, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '445.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
    - name: Assiette en grès 28 cm, lot de 6
      nameAr: صحن من الخزف الحجري 28 سم، طقم من 6
      brand: Tamegra
      model: Dune-28
      specs:
        - [Diamètre, 28 cm]
        - [Matière, Grès]
        - [Couleur, Sable]
        - [Micro-ondes, Oui]
        - [Pièces par colis, '6']
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '480.00', stock: 162, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '500.00', stock: 90, deliveryDays: 4, warrantyMonths: 0 }
    - name: Assiette de présentation 31 cm, lot de 6
      nameAr: صحن للتقديم 31 سم، طقم من 6
      brand: Volubia
      model: AP-31
      specs:
        - [Diamètre, 31 cm]
        - [Matériau, Porcelaine]
        - [Couleur, Blanc]
        - [Lavable au lave-vaisselle, Oui]
        - [Micro-ondes, Oui]
        - [Conditionnement, Lot de 6]
      offers:
        - { vendor: saiss-equipement, priceMad: '290.00', stock: 129, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '295.00', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '300.00', stock: 226, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '305.00', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
    - name: Assiette en opale 25 cm, carton de 24
      nameAr: صحن من الأوبال 25 سم، علبة من 24
      brand: Volubia
      model: AO-25
      specs:
        - [Diamètre, 25 cm]
        - [Matériau, Verre opale]
        - [Couleur, Blanc]
        - [Lavable au lave-vaisselle, Oui]
        - [Micro-ondes, Oui]
        - [Conditionnement, 24 pièces]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '260.00', stock: 159, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '270.00', stock: 0, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '275.00', stock: 89, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '280.00', stock: 130, deliveryDays: 4, warrantyMonths: 0 }
    - name: Assiette à couscous 35 cm
      nameAr: صحن للكسكس 35 سم
      brand: Tamegra
      model: Taous-35
      specs:
        - [Diamètre, 35 cm]
        - [Matière, Céramique]
        - [Couleur, Décor taous]
        - [Passe au lave-vaisselle, Non]
        - [Micro-ondes, Non]
        - [Pièces par colis, '1']
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '190.00', stock: 137, deliveryDays: 9, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '195.00', stock: 101, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '200.00', stock: 157, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '205.00', stock: 212, deliveryDays: 4, warrantyMonths: 0 }
- category: assiettes
  picture: bowl
  description: Garde la chaleur et tient bien en main, pour les soupes, les salades et le petit-déjeuner.
  descriptionAr: تحفظ الحرارة ويسهل حملها، للحساء والسلطات والفطور.
  products:
    - name: Bol à harira 14 cm, lot de 12
      nameAr: زلافة للحريرة 14 سم، طقم من 12
      brand: Tamegra
      model: Harira-14
      specs:
        - [Diamètre, 14 cm]
        - [Contenance, 45 cl]
        - [Matière, Céramique]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '12']
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '190.00', stock: 73, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '195.00', stock: 179, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '200.00', stock: 186, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '205.00', stock: 235, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '210.00', stock: 215, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '215.00', stock: 60, deliveryDays: 4, warrantyMonths: 0 }
    - name: Bol en porcelaine 12 cm, lot de 12
      nameAr: زلافة من البورسلين 12 سم، طقم من 12
      brand: Volubia
      model: BO-12
      specs:
        - [Diamètre, 12 cm]
        - [Contenance, 35 cl]
        - [Matériau, Porcelaine]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: saiss-equipement, priceMad: '180.00', stock: 148, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '185.00', stock: 3, deliveryDays: 3, warrantyMonths: 0 }
    - name: Bol à salade en grès 19 cm, lot de 6
      nameAr: زلافة للسلطة 19 سم، طقم من 6
      brand: Tamegra
      model: Dune-19
      specs:
        - [Diamètre, 19 cm]
        - [Contenance, 90 cl]
        - [Matière, Grès]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '6']
      offers:
        - { vendor: saiss-equipement, priceMad: '330.00', stock: 67, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '340.00', stock: 187, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '355.00', stock: 115, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '360.00', stock: 1, deliveryDays: 3, warrantyMonths: 0 }
- category: service-marocain
  picture: tagine
  description: Tourné et émaillé en atelier. Les modèles de cuisson se font tremper avant le premier usage et chauffent à feu doux.
  descriptionAr: مصنوع ومطلي في الورشة. تنقع طواجن الطهي في الماء قبل أول استعمال وتسخن على نار هادئة.
  products:
    - name: Tajine individuel 21 cm, lot de 6
      nameAr: طاجين فردي 21 سم، طقم من 6
      brand: Tamegra
      model: Slaoui-21
      specs:
        - [Diamètre, 21 cm]
        - [Matière, Terre cuite]
        - [Portions, '1']
        - [Va sur le feu, Oui]
        - [Passe au lave-vaisselle, Non]
        - [Pièces par colis, '6']
      offers:
        - { vendor: saiss-equipement, priceMad: '210.00', stock: 88, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '215.00', stock: 117, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '220.00', stock: 127, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '230.00', stock: 197, deliveryDays: 2, warrantyMonths: 0 }
    - name: Tajine de cuisson 30 cm
      nameAr: طاجين للطهي 30 سم
      brand: Tamegra
      model: Slaoui-30
      specs:
        - [Diamètre, 30 cm]
        - [Matière, Terre cuite]
        - [Portions, '4']
        - [Va sur le feu, Oui]
        - [Passe au lave-vaisselle, Non]
        - [Pièces par colis, '1']
      offers:
        - { vendor: souss-chr, priceMad: '85.00', stock: 139, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '87.00', stock: 146, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '87.50', stock: 162, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '88.50', stock: 0, deliveryDays: 3, warrantyMonths: 0 }
    - name: Tajine de cuisson 38 cm
      nameAr: طاجين للطهي 38 سم
      brand: Tamegra
      model: Slaoui-38
      specs:
        - [Diamètre, 38 cm]
        - [Matière, Terre cuite]
        - [Portions, '8']
        - [Va sur le feu, Oui]
        - [Passe au lave-vaisselle, Non]
        - [Pièces par colis, '1']
      offers:
        - { vendor: souss-chr, priceMad: '140.00', stock: 147, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '142.50', stock: 159, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '147.50', stock: 184, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '150.50', stock: 227, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '152.50', stock: 2, deliveryDays: 5, warrantyMonths: 0 }
    - name: Tajine de service en porcelaine 27 cm
      nameAr: طاجين للتقديم من البورسلين 27 سم
      brand: Volubia
      model: TJ-27
      specs:
        - [Diamètre, 27 cm]
        - [Matériau, Porcelaine]
        - [Portions, '2']
        - [Va sur le feu, Non]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '240.00', stock: 216, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '250.00', stock: 2, deliveryDays: 3, warrantyMonths: 0 }
- category: service-marocain
  picture: teapot
  description: Bec long pour verser de haut, filtre intégré et couvercle à charnière.
  descriptionAr: بفوهة طويلة لصب أتاي من علو، مع مصفاة مدمجة وغطاء بمفصل.
  products:
    - name: Théière marocaine inox 35 cl, lot de 6
      nameAr: براد مغربي إينوكس 35 سل، طقم من 6
      brand: Dar Seffar
      model: BR-35
      specs:
        - [Contenance, 35 cl]
        - [Nombre de verres, '2']
        - [Matière, Inox 18/10]
        - [Va sur le feu, Oui]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, Lot de 6]
      offers:
        - { vendor: souss-chr, priceMad: '390.00', stock: 1, deliveryDays: 4, warrantyMonths: 0 }
    - name: Théière marocaine inox 80 cl
      nameAr: براد مغربي إينوكس 80 سل
      brand: Dar Seffar
      model: BR-80
      specs:
        - [Contenance, 80 cl]
        - [Nombre de verres, '6']
        - [Matière, Inox 18/10]
        - [Va sur le feu, Oui]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '135.00', stock: 142, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '138.50', stock: 182, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '140.00', stock: 212, deliveryDays: 2, warrantyMonths: 0 }
    - name: Théière marocaine ciselée 1,2 L
      nameAr: براد مغربي منقوش 1.2 لتر
      brand: Dar Seffar
      model: BR-120C
      specs:
        - [Contenance, 120 cl]
        - [Nombre de verres, '10']
        - [Matière, Laiton argenté]
        - [Va sur le feu, Oui]
        - [Lave-vaisselle, Non]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '460.00', stock: 80, deliveryDays: 11, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '470.00', stock: 125, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '490.00', stock: 0, deliveryDays: 1, warrantyMonths: 0 }
    - name: Théière marocaine de réception 1,8 L
      nameAr: براد مغربي للحفلات 1.8 لتر
      brand: Dar Seffar
      model: BR-180C
      specs:
        - [Contenance, 180 cl]
        - [Nombre de verres, '15']
        - [Matière, Maillechort]
        - [Lave-vaisselle, Non]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '690.00', stock: 68, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '710.00', stock: 201, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '740.00', stock: 78, deliveryDays: 4, warrantyMonths: 0 }
    - name: Théière marocaine inox 50 cl
      nameAr: براد مغربي إينوكس 50 سل
      brand: Dar Seffar
      model: BR-50
      specs:
        - [Contenance, 50 cl]
        - [Nombre de verres, '4']
        - [Matière, Inox 18/10]
        - [Va sur le feu, Oui]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '98.00', stock: 201, deliveryDays: 10, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '99.00', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '101.00', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
- category: service-marocain
  picture: tea-glass
  description: Supporte le thé bouillant et garde un bord assez frais pour être tenu.
  descriptionAr: يتحمل الشاي المغلي وتبقى حافته صالحة للإمساك.
  products:
    - name: Verre à thé beldi 12 cl, lot de 12
      nameAr: كأس شاي بلدي 12 سل، طقم من 12
      brand: Tamegra
      model: Beldi-12
      specs:
        - [Contenance, 12 cl]
        - [Diamètre, 58 mm]
        - [Hauteur, 85 mm]
        - [Matière, Verre recyclé]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '12']
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '96.00', stock: 174, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '97.50', stock: 178, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '101.50', stock: 197, deliveryDays: 1, warrantyMonths: 0 }
    - name: Verre à thé trempé 15 cl, carton de 48
      nameAr: كأس شاي مقوى 15 سل، علبة من 48
      brand: Volubia
      model: VT-15
      specs:
        - [Contenance, 15 cl]
        - [Diamètre, 60 mm]
        - [Hauteur, 90 mm]
        - [Matériau, Verre trempé]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 48 pièces]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '190.00', stock: 167, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '195.00', stock: 229, deliveryDays: 2, warrantyMonths: 0 }
    - name: Verre à thé à décor doré, lot de 12
      nameAr: كأس شاي بزخرفة ذهبية، طقم من 12
      brand: Dar Seffar
      model: VT-OR
      specs:
        - [Contenance, 14 cl]
        - [Diamètre, 57 mm]
        - [Hauteur, 92 mm]
        - [Matière, Verre]
        - [Lave-vaisselle, Non]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '220.00', stock: 222, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '225.00', stock: 200, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '230.00', stock: 179, deliveryDays: 3, warrantyMonths: 0 }
    - name: Verre à thé beldi 20 cl, lot de 12
      nameAr: كأس شاي بلدي 20 سل، طقم من 12
      brand: Tamegra
      model: Beldi-20
      specs:
        - [Contenance, 20 cl]
        - [Diamètre, 66 mm]
        - [Hauteur, 105 mm]
        - [Matière, Verre recyclé]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '12']
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '130.00', stock: 125, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '135.50', stock: 142, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '137.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '138.50', stock: 212, deliveryDays: 2, warrantyMonths: 0 }
    - name: Verre à thé coloré, lot de 12
      nameAr: كأس شاي ملون، طقم من 12
      brand: Dar Seffar
      model: VT-CO
      specs:
        - [Contenance, 14 cl]
        - [Diamètre, 57 mm]
        - [Hauteur, 92 mm]
        - [Matière, Verre]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: saiss-equipement, priceMad: '160.00', stock: 220, deliveryDays: 4, warrantyMonths: 0 }
- category: verrerie
  picture: water-glass
  description: Fond épais et bord résistant aux chocs, pour le service intensif.
  descriptionAr: قاعدة سميكة وحافة مقاومة للصدمات للاستعمال المكثف.
  products:
    - name: Verre à eau 25 cl, carton de 24
      nameAr: كأس ماء 25 سل، علبة من 24
      brand: Volubia
      model: VE-25
      specs:
        - [Contenance, 25 cl]
        - [Diamètre, 74 mm]
        - [Hauteur, 92 mm]
        - [Matériau, Verre trempé]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 24 pièces]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '150.00', stock: 53, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '155.00', stock: 217, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '160.00', stock: 220, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '165.00', stock: 222, deliveryDays: 8, warrantyMonths: 0 }
    - name: Verre à jus 33 cl, carton de 24
      nameAr: كأس عصير 33 سل، علبة من 24
      brand: Volubia
      model: VJ-33
      specs:
        - [Contenance, 33 cl]
        - [Diamètre, 68 mm]
        - [Hauteur, 145 mm]
        - [Matériau, Verre trempé]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 24 pièces]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '210.00', stock: 191, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '215.00', stock: 0, deliveryDays: 9, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '225.00', stock: 41, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '230.00', stock: 67, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '240.00', stock: 176, deliveryDays: 3, warrantyMonths: 0 }
    - name: Verre à café 9 cl, carton de 24
      nameAr: كأس قهوة 9 سل، علبة من 24
      brand: Volubia
      model: VC-09
      specs:
        - [Contenance, 9 cl]
        - [Diamètre, 56 mm]
        - [Hauteur, 68 mm]
        - [Matériau, Verre trempé]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 24 pièces]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '110.00', stock: 155, deliveryDays: 10, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '113.00', stock: 111, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '117.50', stock: 2, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '120.50', stock: 99, deliveryDays: 4, warrantyMonths: 0 }
    - name: Verre à panaché 45 cl, lot de 12
      nameAr: كأس باناشي 45 سل، طقم من 12
      brand: Volubia
      model: VP-45
      specs:
        - [Contenance, 45 cl]
        - [Diamètre, 85 mm]
        - [Hauteur, 150 mm]
        - [Matériau, Verre]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: saiss-equipement, priceMad: '190.00', stock: 149, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '200.00', stock: 1, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '205.00', stock: 67, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '210.00', stock: 186, deliveryDays: 2, warrantyMonths: 0 }
- category: verrerie
  picture: carafe
  description: Un col large, facile à remplir et à laver, pour l’eau et les jus.
  descriptionAr: بعنق واسع سهل الملء والغسل، للماء والعصائر.
  products:
    - name: Carafe en verre 1 L, lot de 6
      nameAr: إبريق ماء زجاجي 1 لتر، طقم من 6
      brand: Volubia
      model: CA-100
      specs:
        - [Contenance, 100 cl]
        - [Diamètre, 98 mm]
        - [Matériau, Verre]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, Lot de 6]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '170.00', stock: 44, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '175.00', stock: 87, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '180.00', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '185.00', stock: 3, deliveryDays: 2, warrantyMonths: 0 }
    - name: Carafe en verre 50 cl, lot de 6
      nameAr: إبريق ماء زجاجي 50 سل، طقم من 6
      brand: Volubia
      model: CA-50
      specs:
        - [Contenance, 50 cl]
        - [Diamètre, 80 mm]
        - [Matériau, Verre]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, Lot de 6]
      offers:
        - { vendor: haouz-pro-cuisine, priceMad: '125.00', stock: 0, deliveryDays: 6, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '126.50', stock: 149, deliveryDays: 4, warrantyMonths: 0 }
    - name: Carafe beldi 1,2 L
      nameAr: إبريق ماء بلدي 1.2 لتر
      brand: Tamegra
      model: Beldi-C
      specs:
        - [Contenance, 120 cl]
        - [Diamètre, 110 mm]
        - [Matière, Verre recyclé]
        - [Passe au lave-vaisselle, Oui]
        - [Pièces par colis, '1']
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '75.00', stock: 216, deliveryDays: 5, warrantyMonths: 0 }
- category: tasses
  picture: coffee-cup
  description: Paroi épaisse qui garde la boisson chaude. Soucoupes comprises.
  descriptionAr: جدار سميك يحفظ حرارة المشروب. مع الصحون.
  products:
    - name: Tasse à café 7 cl, lot de 12
      nameAr: فنجان قهوة 7 سل، طقم من 12
      brand: Volubia
      model: TE-07
      specs:
        - [Contenance, 7 cl]
        - [Diamètre, 62 mm]
        - [Matériau, Porcelaine]
        - [Lavable au lave-vaisselle, Oui]
        - [Soucoupe, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '220.00', stock: 154, deliveryDays: 7, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '230.00', stock: 0, deliveryDays: 1, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '235.00', stock: 105, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '240.00', stock: 1, deliveryDays: 6, warrantyMonths: 0 }
    - name: Tasse à cappuccino 18 cl, lot de 12
      nameAr: فنجان كابوتشينو 18 سل، طقم من 12
      brand: Volubia
      model: TC-18
      specs:
        - [Contenance, 18 cl]
        - [Diamètre, 88 mm]
        - [Matériau, Porcelaine]
        - [Lavable au lave-vaisselle, Oui]
        - [Soucoupe, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: saiss-equipement, priceMad: '310.00', stock: 62, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '320.00', stock: 190, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '330.00', stock: 235, deliveryDays: 4, warrantyMonths: 0 }
    - name: Tasse à déjeuner 28 cl, lot de 12
      nameAr: فنجان للفطور 28 سل، طقم من 12
      brand: Volubia
      model: TD-28
      specs:
        - [Contenance, 28 cl]
        - [Diamètre, 100 mm]
        - [Matériau, Porcelaine]
        - [Lavable au lave-vaisselle, Oui]
        - [Soucoupe, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '380.00', stock: 123, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '385.00', stock: 170, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '390.00', stock: 0, deliveryDays: 3, warrantyMonths: 0 }
    - name: Tasse à café en grès 9 cl, lot de 6
      nameAr: فنجان قهوة من الخزف 9 سل، طقم من 6
      brand: Tamegra
      model: Dune-T9
      specs:
        - [Contenance, 9 cl]
        - [Diamètre, 65 mm]
        - [Matière, Grès]
        - [Passe au lave-vaisselle, Oui]
        - [Soucoupe, Oui]
        - [Pièces par colis, '6']
      offers:
        - { vendor: saiss-equipement, priceMad: '240.00', stock: 106, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '245.00', stock: 106, deliveryDays: 5, warrantyMonths: 0 }
- category: couverts
  picture: cutlery
  description: Inox poli aux bords adoucis, dans une gamme suivie pour le réassort.
  descriptionAr: إينوكس مصقول بحواف ناعمة، من تشكيلة متوفرة باستمرار.
  products:
    - name: Fourchette de table, lot de 12
      nameAr: شوكة مائدة، طقم من 12
      brand: Dar Seffar
      model: CT-F
      specs:
        - [Longueur, 200 mm]
        - [Épaisseur, '2,5 mm']
        - [Matière, Inox 18/10]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '95.00', stock: 52, deliveryDays: 5, warrantyMonths: 0 }
    - name: Couteau de table, lot de 12
      nameAr: سكين مائدة، طقم من 12
      brand: Dar Seffar
      model: CT-C
      specs:
        - [Longueur, 225 mm]
        - [Épaisseur, 5 mm]
        - [Matière, Inox 13/0]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '150.00', stock: 137, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '155.00', stock: 155, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '160.00', stock: 87, deliveryDays: 9, warrantyMonths: 0 }
    - name: Cuillère de table, lot de 12
      nameAr: ملعقة مائدة، طقم من 12
      brand: Dar Seffar
      model: CT-S
      specs:
        - [Longueur, 200 mm]
        - [Épaisseur, '2,5 mm']
        - [Matière, Inox 18/10]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: saiss-equipement, priceMad: '95.00', stock: 142, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '96.00', stock: 176, deliveryDays: 3, warrantyMonths: 0 }
    - name: Cuillère à café, lot de 12
      nameAr: ملعقة قهوة، طقم من 12
      brand: Dar Seffar
      model: CT-M
      specs:
        - [Longueur, 115 mm]
        - [Épaisseur, '1,8 mm']
        - [Matière, Inox 18/0]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, Lot de 12]
      offers:
        - { vendor: souss-chr, priceMad: '48.00', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '49.00', stock: 62, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '50.00', stock: 194, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '52.00', stock: 234, deliveryDays: 10, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '53.00', stock: 167, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '54.50', stock: 184, deliveryDays: 3, warrantyMonths: 0 }
    - name: Couverts de table, ménagère de 48 pièces
      nameAr: أدوات مائدة، طقم من 48 قطعة
      brand: Dar Seffar
      model: CT-48
      specs:
        - [Épaisseur, '2,5 mm']
        - [Matière, Inox 18/10]
        - [Lave-vaisselle, Oui]
        - [Conditionnement, 48 pièces]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '420.00', stock: 232, deliveryDays: 3, warrantyMonths: 0 }
- category: service-buffet
  picture: serving-tray
  description: Rigide et bien équilibré, avec un rebord qui retient les verres.
  descriptionAr: متينة ومتوازنة، بحافة تمنع انزلاق الكؤوس.
  products:
    - name: Plateau de service antidérapant 36 cm
      nameAr: صينية تقديم مانعة للانزلاق 36 سم
      brand: Volubia
      model: PS-36
      specs:
        - [Diamètre, 36 cm]
        - [Matériau, Fibre de verre]
        - [Antidérapant, Oui]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '75.00', stock: 226, deliveryDays: 4, warrantyMonths: 0 }
        - { vendor: comptoir-chaouia-chr, priceMad: '76.50', stock: 41, deliveryDays: 10, warrantyMonths: 0 }
    - name: Plateau de service inox 40 cm
      nameAr: صينية تقديم إينوكس 40 سم
      brand: Sebou Inox
      model: PL-40
      specs:
        - [Diamètre, 40 cm]
        - [Matériau, Inox]
        - [Antidérapant, Non]
        - [Lavable au lave-vaisselle, Oui]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: anfa-cuisines-pro, priceMad: '95.00', stock: 224, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '97.00', stock: 0, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '98.50', stock: 0, deliveryDays: 4, warrantyMonths: 0 }
    - name: Plateau à thé ciselé 50 cm
      nameAr: صينية أتاي منقوشة 50 سم
      brand: Dar Seffar
      model: SN-50
      specs:
        - [Diamètre, 50 cm]
        - [Matière, Laiton argenté]
        - [Antidérapant, Non]
        - [Lave-vaisselle, Non]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: arts-de-la-table-zalagh, priceMad: '520.00', stock: 64, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '540.00', stock: 1, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '550.00', stock: 139, deliveryDays: 2, warrantyMonths: 0 }
- category: service-buffet
  picture: chafing-dish
  description: Garde les plats chauds sur le buffet, au bain-marie. Livré avec son bac et ses porte-combustible.
  descriptionAr: يحفظ الأطباق ساخنة في البوفيه بحمام مائي. مع الحوض وحوامل الوقود.
  products:
    - name: Chafing dish GN 1/1 à couvercle amovible
      nameAr: سخان بوفيه GN 1/1 بغطاء منفصل
      brand: Tazekka
      model: CD-9
      specs:
        - [Format, GN 1/1]
        - [Contenance, 9 L]
        - [Couvercle, Amovible]
        - [Matière, Inox]
        - [Lavable au lave-vaisselle, Oui]
        - [Dim. (LxPxH), 600*360*320mm]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '420.00', stock: 122, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '425.00', stock: 0, deliveryDays: 5, warrantyMonths: 0 }
    - name: Chafing dish GN 1/1 à couvercle coulissant
      nameAr: سخان بوفيه GN 1/1 بغطاء دوار
      brand: Sebou Inox
      model: CD-RT
      specs:
        - [Format, GN 1/1]
        - [Contenance, 9 L]
        - [Couvercle, Roll-top]
        - [Matériau, Inox]
        - [Lavable au lave-vaisselle, Oui]
        - [Dimensions (L x P x H), 650 x 460 x 420 mm]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: saiss-equipement, priceMad: '1150.00', stock: 27, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '1180.00', stock: 15, deliveryDays: 5, warrantyMonths: 0 }
        - { vendor: haouz-pro-cuisine, priceMad: '1210.00', stock: 6, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '1220.00', stock: 18, deliveryDays: 2, warrantyMonths: 0 }
    - name: Chafing dish GN 2/3 à couvercle vitré
      nameAr: سخان بوفيه GN 2/3 بغطاء زجاجي
      brand: Dar Seffar
      model: CD-23V
      specs:
        - [Format, GN 2/3]
        - [Contenance, '5,5 L']
        - [Couvercle, 'Vitré, à frein']
        - [Matière, Inox]
        - [Lave-vaisselle, Oui]
        - [Dimensions, L42xP47xH31 cm]
        - [Conditionnement, 1 pièce]
      offers:
        - { vendor: comptoir-chaouia-chr, priceMad: '1490.00', stock: 22, deliveryDays: 8, warrantyMonths: 0 }
        - { vendor: arts-de-la-table-zalagh, priceMad: '1510.00', stock: 0, deliveryDays: 3, warrantyMonths: 0 }
        - { vendor: souss-chr, priceMad: '1530.00', stock: 5, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: saiss-equipement, priceMad: '1570.00', stock: 13, deliveryDays: 2, warrantyMonths: 0 }
        - { vendor: anfa-cuisines-pro, priceMad: '1580.00', stock: 6, deliveryDays: 5, warrantyMonths: 0 }
