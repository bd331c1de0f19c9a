"""Three groups of error reports."""

import tomllib
from datetime import timedelta
from pathlib import Path

from dev.sample_data.context import SampleContext
from sniffwell.error_reports.schemas import ErrorReportFields
from sniffwell.error_reports.service import create_error_report


class SampleErrorGroup(ErrorReportFields):
    ages_in_hours: list[int]


def load_error_reports(context: SampleContext) -> None:
    data = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    for group in map(SampleErrorGroup.model_validate, data["groups"]):
        for age_hours in group.ages_in_hours:
            clock = context.create_past_clock(timedelta(hours=age_hours))
            create_error_report(context.session, clock, group)
