"""The source's rules for reading the entries of a box: misprints, and the range of a bare name."""

import re
from collections.abc import Mapping
from typing import Annotated

from pydantic import AfterValidator, Field

from tinlet.catalog_import.documents import parse_yaml
from tinlet.catalog_import.source import SourceModel, SourcePaint
from tinlet.catalog_import.supplements.paint_sets.products import Product

FILE_NAME = "WarHub/warhub-catalog/data/catalog/set-refs.yaml"


def _convert_dotnet_pattern(pattern: str) -> str:
    return pattern.replace("(?<name>", "(?P<name>").replace(r"\z", r"\Z")


Pattern = Annotated[str, AfterValidator(_convert_dotnet_pattern)]


class BoxRule(SourceModel):
    name_matches: Pattern = ""
    code_matches: Pattern = ".*"

    def applies_to(self, product: Product) -> bool:
        return bool(
            re.search(self.name_matches, product.name, re.IGNORECASE)
            and re.fullmatch(self.code_matches, product.product_code or "")
        )


class RangeRule(BoxRule):
    """Which of several paints with one name a box holds."""

    volume_ml_by_range: dict[str, int] = Field(default={}, validation_alias="potsMl")
    preferred_ranges: tuple[str, ...] = Field(default=(), validation_alias="order")

    def select_paints(self, paints: list[SourcePaint]) -> list[SourcePaint]:
        if self.volume_ml_by_range:
            pots = self.volume_ml_by_range.items()
            paints = [paint for paint in paints if (paint.range_name, paint.volume_ml) in pots]
        for range_name in self.preferred_ranges:
            if range_paints := [paint for paint in paints if paint.range_name == range_name]:
                return range_paints
        return paints


class LabelRule(BoxRule):
    """How a box prints a name together with its range, as in "Dawnstone (Layer)"."""

    label_pattern: Pattern = Field(validation_alias="item")
    range_name: str = Field(validation_alias="set")


class EntryRules(SourceModel):
    range_rules_by_maker: dict[str, list[RangeRule]] = Field(default={}, validation_alias="ranges")
    label_rules_by_maker: dict[str, list[LabelRule]] = Field(default={}, validation_alias="printed")
    corrections_by_product: dict[str, dict[str, str]] = Field(
        default={}, validation_alias="setRefs"
    )
    """The real code or name for a misprinted one."""


def read_entry_rules(content_by_name: Mapping[str, bytes]) -> EntryRules:
    if FILE_NAME not in content_by_name:
        return EntryRules()
    return parse_yaml(FILE_NAME, content_by_name[FILE_NAME], EntryRules)
