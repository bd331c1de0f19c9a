from sniffwell.ingredients.allergen_check import check_allergens
from sniffwell.ingredients.label_splitting import split_label


def get_allergens(label, *statuses):
    results = check_allergens(split_label(label))
    return {result.allergen for result in results if result.status in statuses}


def get_flagged_allergens(label):
    return get_allergens(label, "contains", "mayContain")


def get_chicken_result(label):
    return check_allergens(split_label(label))[0]
