// In this order, the database opens while the router loads.
import './state/launch';
import './screens';
