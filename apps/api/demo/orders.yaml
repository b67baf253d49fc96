# The demo buyer's orders, oldest first. A line is a model and a quantity, and then the price of that
# day where it differs from today's. An order is delivered, paid in cash and sent to the default
# address unless it says otherwise.
- {
    daysAgo: 236,
    vendor: Barista Zellige,
    paymentMethod: transfer,
    lines: [[M64-D, 1], [TA-58, 2], [PL35, 4]],
  }
- {
    daysAgo: 205,
    vendor: Arts de la Table Zalagh,
    lines: [[Beldi-12, 10, '92.00'], [TE-07, 4], [PS-36, 6]],
  }
- { daysAgo: 178, vendor: Emballages Zenata, lines: [[GC-10, 4, '185.00'], [SV-30, 3]] }
- {
    daysAgo: 160,
    vendor: Saïss Équipement,
    paymentMethod: transfer,
    trackingNumber: SE-260731,
    lines: [[OJ-20, 1, '5900.00']],
  }
- { daysAgo: 147, vendor: Nakaa Hygiène, lines: [[LM-5, 4], [RM-5, 2], [JV5, 6]] }
- { daysAgo: 131, vendor: Emballages Zenata, lines: [[GC-10, 6, '185.00'], [SV-30, 4], [FE30, 6]] }
- { daysAgo: 118, vendor: Pièces Express Tadla, trackingNumber: PX-904412, lines: [[JG-80, 2]] }
- {
    daysAgo: 104,
    vendor: Mobilier Maâmora,
    paymentMethod: transfer,
    trackingNumber: MM-11873,
    lines: [[Corniche, 12], [Ombra-300, 2]],
  }
- { daysAgo: 96, vendor: Nakaa Hygiène, lines: [[LM-5, 4], [JV5, 6], [SM-5, 2]] }
- { daysAgo: 83, vendor: Emballages Zenata, lines: [[GC-10, 6, '185.00'], [SV-30, 4]] }
- {
    daysAgo: 70,
    vendor: Saïss Équipement,
    paymentMethod: transfer,
    site: Laboratoire de Meknès,
    trackingNumber: SE-261029,
    lines: [[TT-106, 2], [WS-90, 3]],
  }
- daysAgo: 57
  vendor: Saïss Équipement
  status: rejected
  reason: Ce modèle est retenu pour un chantier. Le prochain arrivage est prévu dans trois semaines.
  lines: [[VR-35, 1]]
- {
    daysAgo: 52,
    vendor: Arts de la Table Zalagh,
    lines: [[Beldi-12, 8], [VE-25, 3, '160.00'], [AP-27, 4]],
  }
- { daysAgo: 41, vendor: Nakaa Hygiène, lines: [[LM-5, 6], [RM-5, 2], [JV5, 8]] }
- { daysAgo: 26, vendor: Barista Zellige, status: cancelled, lines: [[BL-2, 1]] }
- { daysAgo: 19, vendor: Emballages Zenata, lines: [[GC-10, 8, '185.00'], [SV-30, 4], [PT18, 2]] }
- { daysAgo: 12, vendor: Barista Zellige, trackingNumber: BZ-55120, lines: [[AD-8, 1], [PL35, 2]] }
- daysAgo: 2
  vendor: Saïss Équipement
  status: shipped
  paymentMethod: transfer
  trackingNumber: SE-270104
  note: Appeler le chef de salle une heure avant, pour prévoir deux porteurs.
  lines: [[MG-22, 1], [PB-30, 2]]
- { daysAgo: 1, vendor: Nakaa Hygiène, status: confirmed, lines: [[LM-5, 6], [RM-5, 3], [DF-5, 1]] }
- { daysAgo: 0, vendor: Saïss Équipement, status: placed, lines: [[Beldi-12, 6], [CS-2, 1]] }
