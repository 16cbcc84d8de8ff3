pub mod fixtures;
mod history;
mod inbound;
mod instances;
mod notifications;
mod outbound;
mod random_orders;
mod routing_rules;
mod screening;
