"""The model's labels, in the order of its output."""

# Each of the data set's kinds, with the labels that a photo of it may have.
DATA_SET_KINDS = {
    "t-shirt": ["t-shirt"],
    "undershirt": ["tank top"],
    "shirt": ["shirt"],
    "blouse": ["blouse"],
    "polo": ["polo"],
    "hoodie": ["hoodie"],
    "top": ["tank top", "blouse", "t-shirt"],
    "longsleeve": ["long-sleeve top", "sweater", "sweatshirt", "cardigan"],
    "pants": ["pants", "jeans", "leggings", "sweatpants"],
    "shorts": ["shorts"],
    "skirt": ["skirt"],
    "dress": ["dress"],
    "outwear": ["jacket", "coat", "vest"],
    "blazer": ["blazer"],
    "shoes": ["sneakers", "boots", "sandals", "heels", "flats", "dress shoes"],
    "hat": ["hat", "cap", "beanie"],
    "body": ["baby bodysuit"],
    "other": ["other"],
}
LEARNED_KINDS = list(dict.fromkeys(kind for kinds in DATA_SET_KINDS.values() for kind in kinds))
# We have no photos of these. The backbone's own ImageNet classes name them.
BORROWED_KINDS = [
    *["handbag", "backpack", "clutch"],
    *["scarf", "belt", "tie", "gloves", "sunglasses", "watch", "jewelry", "socks"],
]
COLORS = [
    *["black", "white", "gray", "beige", "brown", "red"],
    *["orange", "yellow", "green", "blue", "purple", "pink"],
]
PATTERNS = ["plain", "striped", "checked", "floral", "print"]
