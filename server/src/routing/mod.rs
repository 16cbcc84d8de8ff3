//! Decides what happens to an inbound call or text. No I/O: the time is an argument.

mod auto_reply;
mod call;
mod decision;
mod line_status;
mod message;
mod office_hours;
mod rules;
#[cfg(test)]
mod tests;
mod time_of_day;

pub use self::{
    auto_reply::{AutoReply, AutoReplyTrigger, ReplySuppression, select_missed_call_reply},
    call::{CallAction, route_call},
    decision::{Decision, RoutingReason, RoutingStep},
    line_status::{LineStatus, get_line_status},
    message::{MessageAction, route_message},
    office_hours::{OfficeHours, OfficeInterval},
    rules::{AutoReplyTexts, Caller, DoNotDisturb, OffHoursAction, RoutingRules, ScreeningMode},
    time_of_day::TimeOfDay,
};
