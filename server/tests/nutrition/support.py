from decimal import Decimal

from sniffwell.nutrition.analysis import Nutrient


def build_analysis(**percents):
    return {Nutrient(name): Decimal(str(percent)) for name, percent in percents.items()}
